import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/IconTile.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
import Section from '../../../components/Section.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { joinDetails } from '../../../utils/format.js';
import { ACTIONS } from '../decisions/actions.js';
import { useOpenDecision } from '../decisions/useDecision.js';

const STATUS_ACTIONS = { active: 'reopen_place', closed: 'close_place', hidden: 'hide_place' };

/** Everything that a moderator can do to a ModeratedPlace that is not merged. */
export default function PlaceTools({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName, formatDate } = useFormat();
  const openDecision = useOpenDecision();
  const { id, version, owner, certificate, duplicates } = place;
  const subject = formatName(place);

  function createLink(name, icon, routeName, params) {
    return {
      icon,
      color: 'primary',
      title: t(`moderation.place.${name}`),
      subtitle: t(`moderation.place.${name}Hint`),
      onPress: () => navigation.navigate(routeName, { placeId: id, ...params }),
    };
  }

  function createAction(action, subtitle, onPress) {
    const { icon, color } = ACTIONS[action];
    return { icon, color, title: t(`moderation.action.${action}`), subtitle, onPress };
  }

  const rowsBySection = {
    listing: [
      createLink('correct', 'map-marker-outline', 'CorrectPlace'),
      createLink('manage', 'clock-edit-outline', 'ManagePlace'),
    ],
    content: [
      createLink('reviews', 'star-outline', 'ModeratePlaceContent', { kind: 'reviews' }),
      createLink('photos', 'image-outline', 'ModeratePlaceContent', { kind: 'photos' }),
      createLink('history', 'history', 'DecisionLog'),
    ],
    trust: [
      owner &&
        createAction('revoke_ownership', owner.displayName, () =>
          openDecision('revoke_ownership', { id, member: owner }, { fields: { version } }),
        ),
      owner?.isSuspended === false &&
        createAction('suspend_member', owner.displayName, () =>
          openDecision('suspend_member', { id: owner.id, member: owner }),
        ),
      certificate &&
        createAction(
          'revoke_certificate',
          joinDetails([
            certificate.issuer,
            t('owner.certificate.validUntilDate', { date: formatDate(certificate.validUntil) }),
          ]),
          () => openDecision('revoke_certificate', certificate, { subject }),
        ),
    ].filter(Boolean),
    visibility: [
      ...Object.entries(STATUS_ACTIONS)
        .filter(([status]) => status !== place.status)
        .map(([, action]) =>
          createAction(action, t(`moderation.effect.${action}`), () =>
            openDecision(action, place, { subject, fields: { version } }),
          ),
        ),
      createAction(
        'merge_place',
        duplicates.length > 0 && t('moderation.merge.similarCount', { total: duplicates.length }),
        () => navigation.navigate('MergePlace', { placeId: id }),
      ),
    ],
  };

  return Object.entries(rowsBySection)
    .filter(([, rows]) => rows.length > 0)
    .map(([section, rows]) => (
      <Section key={section} title={t(`moderation.place.section.${section}`)}>
        <ListCard>
          {rows.map(({ icon, color, ...row }) => (
            <ListRow
              key={row.title}
              leading={<IconTile icon={icon} color={color} size={36} />}
              {...row}
            />
          ))}
        </ListCard>
      </Section>
    ));
}
