import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import FindingSection from './FindingSection.js';
import LabelTextSection from './LabelTextSection.js';
import OkIngredients from './OkIngredients.js';

export default function ScanFindings({ scan }) {
  const { t } = useTranslation();
  const listItems = (verdict) => scan.items.filter((item) => item.verdict === verdict);
  return (
    <>
      <Banner
        tone="warning"
        icon="information-outline"
        title={t('scanner.guidance.title')}
        message={t('scanner.guidance.message')}
      />
      <FindingSection
        title={t('scanner.result.concern')}
        verdict="concern"
        items={listItems('concern')}
      />
      {/* A line that OCR missed is the likeliest way for a concern to go unnoticed. */}
      {scan.source === 'photo' && (
        <Banner icon="text-recognition" message={t('scanner.result.compareText')} />
      )}
      <FindingSection
        title={t('scanner.result.unknown')}
        verdict="unknown"
        items={listItems('unknown')}
      />
      <FindingSection title={t('scanner.result.traces')} verdict="unknown" items={scan.notes} />
      <OkIngredients
        items={listItems('ok')}
        isInitiallyExpanded={scan.verdictCounts.ok === scan.items.length}
      />
      <LabelTextSection scan={scan} />
    </>
  );
}
