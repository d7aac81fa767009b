import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS } from '../../../../domain/openingHours.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ChipSelect from '../../../components/ChipSelect.js';
import Sheet from '../../../components/Sheet.js';
import { joinDetails } from '../../../utils/format.js';
import { describeDay } from './hoursForm.js';

/** Asks which weekdays get the same hours as `weekday`. */
export default function CopyDaySheet({ weekday, day, onCopy, onClose }) {
  const { t } = useTranslation();
  const [selectedWeekdays, setSelectedWeekdays] = useState([]);
  const otherWeekdays = WEEKDAYS.filter((other) => other !== weekday);

  function copyDay(weekdays) {
    onCopy(weekdays);
    onClose();
  }

  return (
    <Sheet title={t('owner.hours.copyTitle')} isVisible onClose={onClose}>
      <AppText color="textSecondary">
        {joinDetails([t(`weekday.${weekday}`), describeDay(day, t)])}
      </AppText>
      <ChipSelect
        label={t('owner.hours.copyTitle')}
        options={otherWeekdays.map((value) => ({ value, label: t(`weekday.${value}`) }))}
        values={selectedWeekdays}
        onChange={setSelectedWeekdays}
      />
      <Button
        label={t('owner.hours.copyToSelected')}
        isDisabled={selectedWeekdays.length === 0}
        onPress={() => copyDay(selectedWeekdays)}
      />
      <Button
        variant="secondary"
        label={t('owner.hours.copyToAll')}
        onPress={() => copyDay(otherWeekdays)}
      />
    </Sheet>
  );
}
