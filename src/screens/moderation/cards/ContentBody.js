import { useTranslation } from 'react-i18next';
import MemberText from '../../../components/MemberText.js';
import Row from '../../../components/Row.js';
import StarRating from '../../../components/StarRating.js';
import ImagePreview from './ImagePreview.js';
import MemberRow from './MemberRow.js';
import OwnerReply from './OwnerReply.js';

/** A ModeratedReview or ModeratedPhoto, by `type`, with its author. */
export default function ContentBody({ content, type }) {
  const { t } = useTranslation();
  const photoLabel = t('photo.by', { name: content.member.displayName });
  const authorRow = <MemberRow member={content.member} sentAt={content.createdAt} />;
  if (type === 'photo') {
    return (
      <>
        {authorRow}
        <ImagePreview mediaKey={content.key} label={photoLabel} />
      </>
    );
  }
  return (
    <>
      {authorRow}
      <StarRating rating={content.rating} />
      <MemberText selectable>{content.text}</MemberText>
      {content.photoKeys.length > 0 && (
        <Row isWrapping>
          {content.photoKeys.map((key) => (
            <ImagePreview key={key} mediaKey={key} label={photoLabel} isSmall />
          ))}
        </Row>
      )}
      {content.ownerReply && <OwnerReply review={content} />}
    </>
  );
}
