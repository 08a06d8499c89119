import Icon from './Icon';
import RowContent from './RowContent';
import Touchable from './Touchable';

/** A row of a menu or list. With `onPress` it is a button, and ends in a chevron by default. */
export default function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  danger,
  onPress,
  ...props
}) {
  const content = (
    <RowContent icon={icon} leading={leading} label={label} detail={detail} danger={danger}>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="quiet" />)}
    </RowContent>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}
