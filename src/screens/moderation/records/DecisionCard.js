import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLocalTime } from '../../../../domain/timeZones.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import Icon from '../../../components/Icon.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useServices } from '../../../hooks/useServices.js';
import { joinDetails } from '../../../utils/format.js';
import Quote from '../cards/Quote.js';
import { ACTIONS } from '../decisions/actions.js';
import { useOpenDecision } from '../decisions/useDecision.js';

const REPORT_ACTIONS = ['uphold_report', 'dismiss_report'];

/** One record of the log: what was decided about whom, by whom, when and why. */
export default function DecisionCard({ decision }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { formatName, formatDate } = useFormat();
  const openDecision = useOpenDecision();
  const { action, place, itemLabel } = decision;
  const { icon, color } = ACTIONS[action];
  const localTime = getLocalTime(new Date(decision.createdAt), system.getTimeZone());

  return (
    <Card onPress={place && (() => navigation.push('ModeratePlace', { placeId: place.id }))}>
      <Row gap="md">
        <IconTile icon={icon} color={color} size={40} />
        <Column isFlexible>
          <AppText variant="label">{t(`moderation.done.${action}`)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {joinDetails([
              place && formatName(place),
              REPORT_ACTIONS.includes(action) ? t(`report.reason.${itemLabel}`) : itemLabel,
              decision.subjectName,
            ])}
          </AppText>
        </Column>
        {place && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
      <Quote text={decision.reason} />
      <Row isSpread isWrapping>
        <AppText variant="secondary" weight="medium" color="textSecondary">
          {decision.moderatorName ?? t('moderation.member.deleted')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails([formatDate(localTime.date), localTime.time])}
        </AppText>
      </Row>
      {action === 'approve_product' && (
        <Button
          variant="secondary"
          label={t('moderation.action.withdraw_product')}
          onPress={() =>
            openDecision('withdraw_product', { id: itemLabel }, { subject: itemLabel })
          }
        />
      )}
    </Card>
  );
}
