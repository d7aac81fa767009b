import { useTranslation } from 'react-i18next';
import { IQAMA_PRAYERS } from '../../../domain/mosqueTimes.js';
import { saveIqamaRules } from '../../api/mosqueTimes.js';
import Banner from '../../components/Banner.js';
import { usePlace } from '../../hooks/usePlace.js';
import { parseTypedTime } from '../../utils/format.js';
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
      saveChanges={(body) => saveIqamaRules(placeId, body)}
    >
      {({ control }) => (
        <>
          <Banner message={t('mosqueTimes.iqama.hint')} />
          {IQAMA_PRAYERS.map((prayer) => (
            <IqamaRuleCard key={prayer} control={control} place={place} prayer={prayer} />
          ))}
        </>
      )}
    </TimetableEditor>
  );
}
