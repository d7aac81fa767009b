import { useQuery } from '@tanstack/react-query';
import { fetchQueueCounts } from '../../api/moderation.js';
import CertificateCard from './cards/CertificateCard.js';
import ClaimCard from './cards/ClaimCard.js';
import FlagCard from './cards/FlagCard.js';
import PhotoCard from './cards/PhotoCard.js';
import ProductCard from './cards/ProductCard.js';
import ReportCard from './cards/ReportCard.js';
import SuggestionCard from './cards/SuggestionCard.js';

/** In the order in which they are best worked through. */
export const QUEUES = {
  reports: { icon: 'flag-outline', color: 'danger', ItemCard: ReportCard },
  flags: { icon: 'message-alert-outline', color: 'warning', ItemCard: FlagCard },
  claims: { icon: 'store-check-outline', color: 'info', ItemCard: ClaimCard },
  certificates: { icon: 'check-decagram-outline', color: 'success', ItemCard: CertificateCard },
  photos: { icon: 'image-outline', color: 'info', ItemCard: PhotoCard },
  suggestions: { icon: 'map-marker-plus-outline', color: 'success', ItemCard: SuggestionCard },
  products: { icon: 'barcode-scan', color: 'warning', ItemCard: ProductCard },
};

export function useQueueCounts() {
  return useQuery({
    queryKey: ['moderation', 'counts'],
    queryFn: ({ signal }) => fetchQueueCounts({ signal }),
    // Other moderators work on the same queues.
    staleTime: 0,
  });
}
