import { useTranslation } from 'react-i18next';
import { IQAMA_PRAYERS } from '../../../domain/mosqueTimes.js';
import { saveIqamaRules } from '../../api/mosqueTimes.js';
import AppText from '../../components/AppText.js';
import { usePlace } from '../../hooks/usePlace.js';
import { joinDetails, parseTypedTime } from '../../utils/format.js';
import IqamaRuleCard from './IqamaRuleCard.js';
import TimetableEditor from './TimetableEditor.js';

const DEFAULT_MINUTES_AFTER = 10;

/** `mode` is the name of the rule's one property, or 'none'. */
function toRuleValues({ iqamaRules }) {
  const entries = IQAMA_PRAYERS.map((prayer) => {
    const rule = iqamaRules[prayer] ?? {};
    const [mode = 'none'] = Object.keys(rule);
    return [prayer, { mode, time: '', minutesAfter: DEFAULT_MINUTES_AFTER, ...rule }];
  });
  return Object.fromEntries(entries);
}

function toIqamaRules(values) {
  const entries = IQAMA_PRAYERS.filter((prayer) => values[prayer].mode !== 'none').map((prayer) => {
    const { mode, time, minutesAfter } = values[prayer];
    return [prayer, mode === 'time' ? { time: parseTypedTime(time) } : { minutesAfter }];
  });
  return { iqamaRules: Object.fromEntries(entries) };
}

function describeIqamaRules({ iqamaRules }, t) {
  return IQAMA_PRAYERS.filter((prayer) => iqamaRules[prayer]).map((prayer) => {
    const { time, minutesAfter } = iqamaRules[prayer];
    const delay = [
      t('mosqueTimes.iqama.mode.minutesAfter'),
      t('unit.minutes', { value: minutesAfter }),
    ];
    return { title: t(`prayerName.${prayer}`), subtitle: time ?? joinDetails(delay) };
  });
}

export default function EditIqamaRulesScreen({ route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const { data: place } = usePlace(placeId);
  return (
    <TimetableEditor
      placeId={placeId}
      title={t('mosqueTimes.kind.iqama')}
      toValues={toRuleValues}
      toChanges={toIqamaRules}
      describe={(timetable) => describeIqamaRules(timetable, t)}
      saveChanges={(body, options) => saveIqamaRules(placeId, body, options)}
    >
      {({ control }) => (
        <>
          <AppText color="textSecondary">{t('mosqueTimes.iqama.hint')}</AppText>
          {IQAMA_PRAYERS.map((prayer) => (
            <IqamaRuleCard key={prayer} control={control} place={place} prayer={prayer} />
          ))}
        </>
      )}
    </TimetableEditor>
  );
}
