import { useTranslation } from 'react-i18next';
import { fetchOwnReports } from '../../api/contributions.js';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import EmptyState from '../../components/EmptyState.js';
import MemberText from '../../components/MemberText.js';
import PagedList from '../../components/PagedList.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { openTab } from '../../navigation/navigationRef.js';
import ContributionCard from './ContributionCard.js';
import PlaceLabelRow from './PlaceLabelRow.js';

export default function ReportList() {
  const { t } = useTranslation();
  const query = usePagedQuery({ queryKey: ['ownReports'], fetchPage: fetchOwnReports });
  return (
    <PagedList
      query={query}
      renderItem={({ item: report }) => (
        <ContributionCard contribution={report} header={<PlaceLabelRow place={report.place} />}>
          <Column>
            <AppText variant="label">{t(`report.reason.${report.reason}`)}</AppText>
            {report.note ? <MemberText color="textSecondary">{report.note}</MemberText> : null}
          </Column>
        </ContributionCard>
      )}
      emptyState={
        <EmptyState
          icon="flag-outline"
          title={t('report.emptyTitle')}
          message={t('report.emptyMessage')}
          action={{ label: t('contribution.findPlace'), onPress: () => openTab('Search') }}
        />
      }
    />
  );
}
