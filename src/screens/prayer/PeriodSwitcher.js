import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement.js';

/** A day or month in a Header between two arrows. `onStep` receives -1 or 1. */
export default function PeriodSwitcher({ title, subtitle, previousLabel, nextLabel, onStep }) {
  useChangeAnnouncement(title);
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        variant="header"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Column isFlexible>
        <AppText
          variant="label"
          weight="bold"
          color="onHeader"
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="onHeaderSecondary"
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {subtitle}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-right"
        variant="header"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
