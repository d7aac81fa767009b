import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';
import { listAttentionItems } from './attentionItems.js';

/** Returns `getAttentionItems(place)` for the current time and language. */
export function useAttentionItems() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();
  return (place) => listAttentionItems(place, { now, t, formatDate });
}
