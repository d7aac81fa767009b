import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement.js';
import { useFormat } from '../../hooks/useFormat.js';
import { addMonths } from '../../utils/calendarMonth.js';

/** `firstMonth` and `lastMonth` are optional bounds. */
export default function MonthSwitcher({ month, firstMonth, lastMonth, isOnHeader, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const variant = isOnHeader ? 'header' : 'tinted';
  const title = formatDate(`${month}-01`, 'monthYear');
  useChangeAnnouncement(title);
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        variant={variant}
        label={t('mosqueTimes.month.previous')}
        isDisabled={month === firstMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Column isFlexible>
        <AppText
          role="heading"

          variant="section"
          color={isOnHeader ? 'onHeader' : 'text'}
          isCentered
        >
          {title}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-right"
        variant={variant}
        label={t('mosqueTimes.month.next')}
        isDisabled={month === lastMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
