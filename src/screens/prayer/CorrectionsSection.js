import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import Stepper from '../../components/Stepper.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { updatePrayerSettings } from '../../stores/prayerSettingsStore.js';
import { isolateLeftToRight } from '../../utils/format.js';
import {
  MAXIMUM_ADJUSTMENT_MINUTES,
  MAXIMUM_HIJRI_CORRECTION_DAYS,
  TIME_NAMES,
} from '../../utils/prayerTimes.js';
import { useDayTimes } from './useDayTimes.js';
import { usePrayerFormat } from './usePrayerFormat.js';

function CorrectionRow({ title, subtitle, value, limit, onChange }) {
  const valueLabel = isolateLeftToRight(value > 0 ? `+${value}` : String(value).replace('-', '−'));
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Stepper
          label={title}
          value={value}
          valueLabel={valueLabel}
          min={-limit}
          max={limit}
          onChange={onChange}
        />
      }
    />
  );
}

/** The minute adjustments and the Hijri correction, each beside its effect on `date`. */
export default function CorrectionsSection({ date }) {
  const { t } = useTranslation();
  const { formatColumnName, formatTime, formatHijriDate } = usePrayerFormat();
  const { adjustments, hijriCorrection } = usePrayerSettings();
  const times = useDayTimes(date);
  return (
    <>
      <Section title={t('prayerSettings.adjustments')}>
        <AppText variant="secondary" color="textSecondary">
          {t('prayerSettings.adjustmentsHelp')}
        </AppText>
        <ListCard>
          {TIME_NAMES.map((name) => (
            <CorrectionRow
              key={name}
              title={formatColumnName(name)}
              subtitle={formatTime(times[name])}
              value={adjustments[name] ?? 0}
              limit={MAXIMUM_ADJUSTMENT_MINUTES}
              onChange={(minutes) =>
                updatePrayerSettings({ adjustments: { ...adjustments, [name]: minutes } })
              }
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('prayerSettings.hijri')}>
        <AppText variant="secondary" color="textSecondary">
          {t('prayerSettings.hijriHelp')}
        </AppText>
        <ListCard>
          <CorrectionRow
            title={t('prayerSettings.hijriDays')}
            subtitle={formatHijriDate(date)}
            value={hijriCorrection}
            limit={MAXIMUM_HIJRI_CORRECTION_DAYS}
            onChange={(days) => updatePrayerSettings({ hijriCorrection: days })}
          />
        </ListCard>
      </Section>
    </>
  );
}
