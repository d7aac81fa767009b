import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import ActionSheet from '../../components/ActionSheet.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { requireSignIn } from '../../navigation/signInFlow.js';
import { useMember } from '../../stores/sessionStore.js';
import { getDirectionsUrl, getPhoneUrl } from '../../utils/placeLinks.js';
import { RADIUS } from '../../utils/theme.js';

export default function PlaceActions({ place }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const navigation = useNavigation();
  const member = useMember();
  const openUrl = useOpenUrl();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function createMenuAction(icon, label, routeName) {
    return {
      icon,
      label,
      onPress: () => requireSignIn(() => navigation.navigate(routeName, { placeId: place.id })),
    };
  }

  const menuActions = [
    member &&
      place.ownerId === member.id &&
      createMenuAction('store-edit-outline', t('placeDetail.manage'), 'ManagePlace'),
    createMenuAction('flag-outline', t('placeDetail.report'), 'ReportPlace'),
    !place.isClaimed &&
      place.status === 'active' &&
      createMenuAction('store-check-outline', t('placeDetail.claim'), 'ClaimPlace'),
    member?.role === 'moderator' &&
      createMenuAction('shield-edit-outline', t('placeDetail.moderate'), 'ModeratePlace'),
  ];

  return (
    <Row isWrapping>
      <Button
        icon="directions"
        label={t('placeDetail.directions')}
        onPress={() => openUrl(getDirectionsUrl(place, formatName(place), Platform.OS))}
        style={styles.button}
      />
      {place.phone && (
        <Button
          variant="secondary"
          icon="phone"
          label={t('placeDetail.call')}
          onPress={() => openUrl(getPhoneUrl(place.phone))}
          style={styles.button}
        />
      )}
      <IconButton
        icon="dots-horizontal"
        variant="tinted"
        label={t('action.more')}
        onPress={() => setIsMenuVisible(true)}
        style={styles.menuButton}
      />
      <ActionSheet
        title={formatName(place)}
        actions={menuActions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  menuButton: { width: 48, height: 48, borderRadius: RADIUS.card },
});
