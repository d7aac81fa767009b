import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Column from '../../components/Column.js';
import Icon from '../../components/Icon.js';
import MemberText from '../../components/MemberText.js';
import Row from '../../components/Row.js';
import { VERDICT_STYLES } from './verdicts.js';

export default function IngredientRow({ item, verdict }) {
  const { t } = useTranslation();
  const { icon, tone } = VERDICT_STYLES[verdict];
  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon name={icon} color={tone} />
      <Column isFlexible>
        <Row isWrapping style={styles.heading}>
          <MemberText variant="label" style={styles.name}>
            {item.ingredient}
          </MemberText>
          {item.isAiAssessed && (
            <Badge tone="info" icon="creation" label={t('scanner.result.ai')} />
          )}
        </Row>
        <AppText variant="secondary" color="textSecondary">
          {item.reason}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  heading: { rowGap: 2 },
  name: { flexShrink: 1 },
});
