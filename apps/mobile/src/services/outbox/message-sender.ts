import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { mergeMessages } from '@/stores/conversation';
import { messageText } from '@/utils/message-text';

import { api } from '../api';
import type { MessageEntry, Sender } from './store';

export const messageSender: Sender<MessageEntry> = {
  lane: 'messages',
  async send({ rideId, acceptedAt, key, content }) {
    const message = await api.sendMessage({ rideId, key, ...content, acceptedAt: acceptedAt ?? undefined });
    mergeMessages({ rideId, acceptedAt }, [message]);
  },
  onRefused({ content }) {
    toast(t('messages.undelivered', { text: messageText(content, t) }), 'error');
  },
};
