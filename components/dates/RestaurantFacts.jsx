import { Badge, Icon, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';

/** Rating, cuisine and the label that marks an invented place. */
export default function RestaurantFacts({ restaurant: { rating, cuisine, sample } }) {
  return (
    <Row wrap>
      {rating !== null && (
        <Row accessible role="img" aria-label={`Rated ${rating} out of 5`} gap={space.xs}>
          <Icon name="star" size={13} color="gold" />
          <Text variant="label">{rating.toFixed(1)}</Text>
        </Row>
      )}
      <Text variant="caption" color="secondary">
        {cuisine.label}
      </Text>
      {sample && <Badge label="Sample" />}
    </Row>
  );
}
