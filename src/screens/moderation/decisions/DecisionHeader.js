import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import Header from '../../../components/Header.js';
import HeaderCard from '../../../components/HeaderCard.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import { useTheme } from '../../../components/ThemeContext.js';
import { ACTIONS } from './actions.js';

/** Names the action and its `subject`, and says what it does. `effect` is a key of moderation.effect. */
export default function DecisionHeader({ action, subject, effect = action }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, color } = ACTIONS[action];
  return (
    <Header title={t(`moderation.action.${action}`)}>
      <HeaderCard>
        <Row gap="md">
          <IconTile icon={icon} color={color} size={48} style={{ backgroundColor: colors.card }} />
          <Column isFlexible>
            {subject ? (
              <AppText variant="section" color="onHeader">
                {subject}
              </AppText>
            ) : null}
            <AppText variant="secondary" color="onHeaderSecondary">
              {t(`moderation.effect.${effect}`)}
            </AppText>
          </Column>
        </Row>
      </HeaderCard>
    </Header>
  );
}
