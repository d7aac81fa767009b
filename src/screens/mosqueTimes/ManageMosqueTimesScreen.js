import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/calendarDate.js';
import { IQAMA_PRAYERS, TIMETABLE_NOTICE_DAY_COUNT } from '../../../domain/mosqueTimes.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePlace } from '../../hooks/usePlace.js';
import { isolateLeftToRight, joinDetails } from '../../utils/format.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import CoverageCard from './CoverageCard.js';
import MosqueTimesSection from './MosqueTimesSection.js';
import { useTimetableMonth } from './useTimetableMonth.js';

export default function ManageMosqueTimesScreen({ navigation, route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const query = useTimetableMonth(placeId);
  const placeQuery = usePlace(placeId);
  const openScreen = (name, params) => navigation.navigate(name, { placeId, ...params });

  function describeIqama({ iqamaRules, coverage }) {
    const prayers = IQAMA_PRAYERS.filter((prayer) => iqamaRules[prayer]);
    const { lastDate } = coverage.iqama;
    return joinDetails([
      ...prayers.map((prayer) => t(`prayerName.${prayer}`)),
      lastDate && t('mosqueTimes.hub.iqamaUntil', { date: formatDate(lastDate) }),
    ]);
  }

  function renderOverview(timetable) {
    const { month, today, jumuahTimes, coverage } = timetable;
    const { publishedUntil } = coverage.start;
    const isEndingSoon =
      publishedUntil && publishedUntil <= addDays(today, TIMETABLE_NOTICE_DAY_COUNT);
    return (
      <>
        {isEndingSoon && <Banner tone="warning" message={t('mosqueTimes.hub.endingSoon')} />}
        <Button
          icon="file-upload-outline"
          label={t('mosqueTimes.import.title')}
          onPress={() => openScreen('ImportTimetable')}
        />
        <ListCard>
          <ListRow
            leading={<IconTile icon="calendar-month-outline" color="info" />}
            title={t('mosqueTimes.month.title')}
            subtitle={t('mosqueTimes.hub.monthHint')}
            onPress={() => openScreen('MosqueTimetable', { month })}
          />
          <ListRow
            leading={<IconTile icon="mosque" color="success" />}
            title={t('mosqueTimes.jumuah.title')}
            subtitle={
              jumuahTimes.length > 0
                ? isolateLeftToRight(joinDetails(jumuahTimes))
                : t('mosqueTimes.hub.notSet')
            }
            onPress={() => openScreen('EditJumuahTimes')}
          />
          <ListRow
            leading={<IconTile icon="account-group-outline" color="rating" />}
            title={t('mosqueTimes.kind.iqama')}
            subtitle={describeIqama(timetable) || t('mosqueTimes.hub.notSet')}
            onPress={() => openScreen('EditIqamaRules')}
          />
        </ListCard>
        {placeQuery.data && <MosqueTimesSection place={placeQuery.data} />}
      </>
    );
  }

  return (
    <Screen
      isHeaderScrolling
      compactTitle={t('owner.section.mosqueTimes')}
      header={
        <PlaceTitleHeader placeId={placeId} title={t('owner.section.mosqueTimes')}>
          {query.data && (
            <CoverageCard today={query.data.today} coverage={query.data.coverage.start} />
          )}
        </PlaceTitleHeader>
      }
      onRefresh={() => Promise.all([query.refetch(), placeQuery.refetch()])}
    >
      <QueryView query={query}>{renderOverview}</QueryView>
    </Screen>
  );
}
