/** Returns a subquery for the API's ModeratedMember, which is null for a deleted account. */
export function selectMember(idColumn) {
  return `(SELECT json_build_object('id', users.id, 'displayName', display_name, 'locale', locale,
      'createdAt', users.created_at, 'isSuspended', suspended_at IS NOT NULL)
    FROM users WHERE users.id = ${idColumn})`;
}

/** Returns a subquery for the API's ModeratedPlaceLabel. */
export function selectPlace(idColumn) {
  return `(SELECT json_build_object('id', places.id, 'name', places.name, 'nameAr', name_ar,
      'category', places.category, 'address', places.address, 'city', city,
      'status', places.status, 'phone', places.phone, 'website', places.website)
    FROM places WHERE places.id = ${idColumn})`;
}

export const REVIEW_COLUMNS = `reviews.id, reviews.rating, reviews.text, reviews.status,
  reviews.hidden_reason, reviews.owner_reply, reviews.edited_at, reviews.created_at,
  ${selectMember('reviews.user_id')} AS member, ${selectPlace('reviews.place_id')} AS place,
  ARRAY(SELECT key FROM photos WHERE review_id = reviews.id AND photos.status = 'visible'
    ORDER BY sort_index, photos.id) AS photo_keys`;

export const PHOTO_COLUMNS = `photos.id, photos.key, photos.status, photos.hidden_reason,
  photos.created_at, ${selectMember('photos.user_id')} AS member,
  ${selectPlace('photos.place_id')} AS place`;
