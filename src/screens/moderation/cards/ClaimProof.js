import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getMediaSource } from '../../../api/media.js';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useServices } from '../../../hooks/useServices.js';
import ImagePreview from './ImagePreview.js';

export default function ClaimProof({ claim: { proofKey, proofContentType } }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const showToast = useToast();
  const download = useMutation({
    mutationFn: () => files.openRemoteFile({ ...getMediaSource(proofKey), name: 'proof.pdf' }),
    onError: () => showToast(t('owner.attachment.unreadable'), { isError: true }),
  });

  if (!proofKey) return <Banner tone="warning" message={t('moderation.fileMissing')} />;
  if (proofContentType !== 'application/pdf') {
    return <ImagePreview mediaKey={proofKey} label={t('owner.claim.proof')} />;
  }
  return (
    <Button
      variant="secondary"
      icon="file-pdf-box"
      label={t('moderation.claim.openPdf')}
      isLoading={download.isPending}
      onPress={download.mutate}
    />
  );
}
