import { useTranslation } from 'react-i18next';
import { addPlacePhotos } from '../../api/reviews.js';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import PhotoField from './PhotoField.js';
import PublicNameNotice from './PublicNameNotice.js';
import { usePhotoDraft } from './usePhotoDraft.js';

export default function AddPhotosScreen({ route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const draft = usePhotoDraft();
  const leaveScreen = useUnsavedChangesGuard(draft.photos.length > 0);
  const write = useWrite(async () => addPlacePhotos(placeId, await draft.uploadPhotos()), {
    successMessage: t('photo.sent'),
    onSuccess: () => leaveScreen(),
  });

  return (
    <Screen
      header={<PlaceTitleHeader placeId={placeId} title={t('photo.add')} />}
      footer={
        <SubmitFooter
          write={write}
          label={t('photo.submit')}
          progress={draft.progress}
          isDisabled={draft.photos.length === 0}
          onSubmit={() => write.submit()}
        />
      }
    >
      <PhotoField draft={draft} label={t('photo.title')} isDisabled={write.isPending} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="storefront-outline" color="success" />}
          title={t('photo.subjectTipTitle')}
          subtitle={t('photo.subjectTip')}
        />
        <ListRow
          leading={<IconTile icon="shield-account-outline" />}
          title={t('photo.privacyTipTitle')}
          subtitle={t('photo.privacyTip')}
        />
      </ListCard>
      <PublicNameNotice kind="photo" />
    </Screen>
  );
}
