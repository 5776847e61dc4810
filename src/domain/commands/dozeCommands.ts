export const FORCE_DOZE_COMMAND = 'dumpsys deviceidle force-idle';
export const EXIT_DOZE_COMMAND = 'dumpsys deviceidle unforce';
export const GET_DEEP_IDLE_STATE_COMMAND = 'dumpsys deviceidle get deep';
export const GET_DOZE_FORCED_COMMAND = 'dumpsys deviceidle get force';
