import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getWeekdayIndex } from '../../../domain/calendarDate.js';
import { WEEKDAYS } from '../../../domain/openingHours.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import AppText from '../../components/AppText.js';
import EnterTransition from '../../components/EnterTransition.js';
import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Row from '../../components/Row.js';
import { useNow } from '../../hooks/useNow.js';
import { isolateLeftToRight } from '../../utils/format.js';
import { describeOpenStatus } from '../../utils/openStatusText.js';
import { SPACING } from '../../utils/theme.js';

function describeDay(intervals, t) {
  if (intervals.length === 0) return t('hours.closed');
  if (intervals[0].open === '00:00' && intervals[0].close === '24:00') return t('hours.alwaysOpen');
  return intervals.map(({ open, close }) => isolateLeftToRight(`${open}–${close}`)).join('\n');
}

export default function HoursCard({ place }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const { tone, label } = describeOpenStatus(place, now, t);
  const icon = (
    <Icon name="clock-time-four-outline" color={tone === 'neutral' ? 'textSecondary' : tone} />
  );
  const today = WEEKDAYS[getWeekdayIndex(getLocalTime(now, place.timeZone).date)];

  if (!place.hours) {
    return (
      <ListCard>
        <ListRow leading={icon} title={label} />
      </ListCard>
    );
  }

  return (
    <ListCard>
      <ListRow
        leading={icon}
        title={label}
        aria-expanded={isExpanded}
        accessibilityHint={t('placeDetail.showWeek')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <EnterTransition style={styles.week}>
          {WEEKDAYS.map((weekday) => {
            const textProps = weekday === today ? { weight: 'bold' } : { color: 'textSecondary' };
            return (
              <Row key={weekday} accessible isSpread style={styles.day}>
                <AppText {...textProps}>{t(`weekday.${weekday}`)}</AppText>
                <AppText {...textProps} style={styles.intervals}>
                  {describeDay(place.hours[weekday], t)}
                </AppText>
              </Row>
            );
          })}
        </EnterTransition>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACING.sm, paddingVertical: SPACING.md },
  day: { alignItems: 'flex-start' },
  intervals: { flexShrink: 1 },
});
