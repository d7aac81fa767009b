import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { SPACING, TOUCH_TARGET } from '../../utils/theme.js';

/** The form's `acceptsTerms` field. Data that reveals a religion needs explicit consent. */
export default function ConsentCheckbox({ control }) {
  const { t } = useTranslation();
  const {
    field: { value: isChecked, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'acceptsTerms',
    rules: { required: t('signIn.consentRequired') },
  });
  useAnnouncement(error?.message);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={error ? 'danger' : 'primary'}
      />
      <Column isFlexible gap="xs">
        <AppText variant="label">{t('signIn.consent')}</AppText>
        {error && (
          <AppText variant="secondary" color="danger">
            {error.message}
          </AppText>
        )}
        <AppText variant="secondary" color="textSecondary">
          {t('signIn.consentDetail')}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, minHeight: TOUCH_TARGET },
});
