import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';

/** A day or month in a Header between two arrows. `onStep` receives -1 or 1. */
export default function PeriodSwitcher({ title, subtitle, previousLabel, nextLabel, onStep }) {
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        variant="header"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Column isFlexible aria-live="polite">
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
