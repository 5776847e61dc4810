import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { UserListStore } from '@/stores/userListStore';

import { useFeedback } from './useFeedback';

interface UserList<Item> {
  items: Item[];
  /** Asks first unless confirmations are off, and offers Undo. */
  deleteItem: (item: Item) => Promise<void>;
}

export function useUserList<Item extends { id: string; name: string }>(
  store: UserListStore<Item>,
): UserList<Item> {
  const { t } = useTranslation();
  const { requestOptionalConfirmation, showSnackbar } = useFeedback();

  async function deleteItem(item: Item): Promise<void> {
    const isConfirmed = await requestOptionalConfirmation({
      icon: 'trash-can-outline',
      title: t('common.deleteTitle', { name: item.name }),
      subtitle: t('common.deleteSubtitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const index = store.deleteItem(item.id);
    showSnackbar(t('common.deleted', { name: item.name }), {
      label: t('common.undo'),
      onPress: () => store.saveItem(item, index),
    });
  }

  return { items: useStore(store).items, deleteItem };
}
