import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { getMediaSource } from '../../api/media.js';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Column from '../../components/Column.js';
import IconButton from '../../components/IconButton.js';
import MemberText from '../../components/MemberText.js';
import PhotoViewer from '../../components/PhotoViewer.js';
import Row from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { SPACING } from '../../utils/theme.js';
import { useContentActions } from './useContentActions.js';

/**
 * The viewer for a place's `photos`, open at `openIndex` or closed when that is null. Keep it
 * mounted: a dialog or Sign-in that one of its actions opens outlives the viewer.
 */
export default function PlacePhotoViewer({ photos, openIndex, onClose }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { listPhotoActions } = useContentActions();
  const [pendingAction, setPendingAction] = useState(null);
  if (openIndex === null || photos.length === 0) return null;

  function runAction(action) {
    setPendingAction(null);
    onClose();
    action?.onPress();
  }

  function renderFooter(index) {
    const photo = photos[index];
    return (
      <Column gap="md" style={styles.footer}>
        {photo.status !== 'visible' && (
          <Banner
            tone="warning"
            title={t(`photo.status.${photo.status}`)}
            message={photo.hiddenReason ?? t('photo.onlyYou')}
            isMemberText
          />
        )}
        <Row>
          <Column isFlexible>
            <MemberText variant="label" color="onHeader" numberOfLines={1}>
              {photo.authorName}
            </MemberText>
            <AppText variant="secondary" color="onHeaderSecondary">
              {formatTimestamp(photo.createdAt)}
            </AppText>
          </Column>
          {listPhotoActions(photo).map((action) => (
            <IconButton
              key={action.icon}
              icon={action.icon}
              variant="header"
              label={action.label}
              // iOS cannot present a dialog until the viewer is gone, and only iOS reports that.
              onPress={() => (Platform.OS === 'ios' ? setPendingAction(action) : runAction(action))}
            />
          ))}
        </Row>
      </Column>
    );
  }

  return (
    <PhotoViewer
      sources={photos.map((photo) => getMediaSource(photo.key))}
      initialIndex={openIndex}
      isVisible={pendingAction === null}
      renderFooter={renderFooter}
      onClose={onClose}
      onDismiss={() => runAction(pendingAction)}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg },
});
