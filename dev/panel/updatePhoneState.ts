import type { PhoneState } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/simulatedPhone';

export function updatePhoneState(phone: SimulatedPhone, changes: Partial<PhoneState>): void {
  Object.assign(phone.state, changes);
  phone.notifyStateChanged();
}
