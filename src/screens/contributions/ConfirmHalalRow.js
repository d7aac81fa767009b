import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchConfirmations, setConfirmation } from '../../api/contributions.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { useToast } from '../../components/ToastProvider.js';
import { useWrite } from '../../hooks/useWrite.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import { useMember } from '../../stores/sessionStore.js';
import { TOUCH_TARGET } from '../../utils/theme.js';

export default function ConfirmHalalRow({ place }) {
  const { t } = useTranslation();
  const member = useMember();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const queryKey = ['confirmations', place.id];
  const { data } = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchConfirmations(place.id, { signal }),
    enabled: member !== null && !isOffline,
  });

  async function sendConfirmation(isConfirmed) {
    const confirmations = await setConfirmation(place.id, isConfirmed);
    // An answer that was requested before this write would undo it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, confirmations);
    showToast(isConfirmed ? t('confirmation.added') : t('confirmation.withdrawn'));
  }

  const write = useWrite(sendConfirmation, { showsErrorToast: true });
  const { isConfirmed = false, confirmationCount } = data ?? place;
  // The API gives ownerId only to the owner.
  const canConfirm = !place.ownerId && place.status === 'active';

  function describeCount() {
    if (confirmationCount === 0) return t('confirmation.none');
    if (!isConfirmed) return t('confirmation.count', { count: confirmationCount });
    if (confirmationCount === 1) return t('confirmation.onlyYou');
    return t('confirmation.youAndOthers', { count: confirmationCount - 1 });
  }

  return (
    <Row style={styles.row}>
      <Icon
        name={isConfirmed ? 'check-circle' : 'account-group'}
        size={18}
        color={isConfirmed ? 'success' : 'textSecondary'}
      />
      <AppText variant="secondary" color="textSecondary" style={styles.count}>
        {describeCount()}
      </AppText>
      {(canConfirm || isConfirmed) && (
        <Button
          variant="text"
          label={isConfirmed ? t('confirmation.withdraw') : t('confirmation.confirm')}
          isLoading={write.isPending}
          onPress={() => write.submit(!isConfirmed)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  count: { flex: 1 },
  button: { maxWidth: '55%' },
});
