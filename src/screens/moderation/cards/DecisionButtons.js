import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import Row from '../../../components/Row.js';

/** `decline` and `accept` are Button props, and either may be absent. */
export default function DecisionButtons({ isOwn = false, decline, accept }) {
  const { t } = useTranslation();
  if (isOwn) return <Banner icon="scale-balance" message={t('errors.own_item')} />;
  return (
    <Row isWrapping>
      {decline && (
        <Button
          variant="danger"
          label={t('moderation.button.reject')}
          {...decline}
          style={styles.button}
        />
      )}
      {accept && (
        <Button label={t('moderation.button.approve')} {...accept} style={styles.button} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
