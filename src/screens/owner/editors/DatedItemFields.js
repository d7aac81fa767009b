import { useTranslation } from 'react-i18next';
import { addDays } from '../../../../domain/calendarDate.js';
import { LIMITS } from '../../../../domain/limits.js';
import { isValidPeriod } from '../../../../domain/ownership.js';
import FormTextField from '../../../components/FormTextField.js';
import IconTile from '../../../components/IconTile.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatDateRange } from '../../../utils/dateRange.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import { joinDetails } from '../../../utils/format.js';
import FormDateField from './FormDateField.js';
import ItemListFields from './ItemListFields.js';

const DEFAULT_DAY_COUNT = 7;
const STATE_TILES = {
  scheduled: { icon: 'calendar-clock-outline', color: 'info' },
  current: { icon: 'eye-outline', color: 'success' },
  ended: { icon: 'eye-off-outline', color: 'textSecondary' },
};

function getPeriodState({ firstDate, lastDate }, today) {
  if (today < firstDate) return 'scheduled';
  return today <= lastDate ? 'current' : 'ended';
}

/** Edits offers or announcements: items with a title, a period and, with `hasBody`, a text. */
export default function DatedItemFields({ form, listing, hasBody = false, ...listProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday(listing.timeZone);
  const { control } = form;

  function describeItem(item) {
    const state = getPeriodState(item, today);
    return {
      leading: <IconTile {...STATE_TILES[state]} size={36} />,
      title: item.title.trim(),
      subtitle: joinDetails([t(`owner.period.${state}`), formatDateRange(item, formatDate)]),
    };
  }

  function renderFields(name) {
    const validateLastDate = (lastDate) =>
      isValidPeriod(form.getValues(`${name}.firstDate`), lastDate) || t('owner.period.reversed');
    return (
      <>
        <FormTextField
          control={control}
          name={`${name}.title`}
          label={t('owner.editor.itemTitle')}
          counterLimit={LIMITS.titleLength}
          rules={createLengthRules(t, { min: 1, max: LIMITS.titleLength })}
        />
        {hasBody && (
          <FormTextField
            control={control}
            name={`${name}.body`}
            label={t('owner.announcements.body')}
            counterLimit={LIMITS.announcementBodyLength}
            rules={createLengthRules(t, { max: LIMITS.announcementBodyLength })}
            multiline
          />
        )}
        <FormDateField
          control={control}
          name={`${name}.firstDate`}
          label={t('owner.period.firstDate')}
          rules={{ deps: `${name}.lastDate` }}
        />
        <FormDateField
          control={control}
          name={`${name}.lastDate`}
          label={t('owner.period.lastDate')}
          rules={{ validate: validateLastDate }}
        />
      </>
    );
  }

  return (
    <ItemListFields
      form={form}
      newItem={{
        title: '',
        ...(hasBody && { body: '' }),
        firstDate: today,
        lastDate: addDays(today, DEFAULT_DAY_COUNT - 1),
      }}
      describeItem={describeItem}
      renderFields={renderFields}
      {...listProps}
    />
  );
}
