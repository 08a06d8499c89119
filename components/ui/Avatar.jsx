import Photo from './Photo';

/** A profile's first photo, round. Give it a `label` unless the name stands beside it. */
export default function Avatar({ profile, size = 48, label, style }) {
  return (
    <Photo
      path={profile?.photos[0]}
      label={label}
      placeholderIcon="person"
      style={[{ width: size, height: size, borderRadius: size / 2 }, style]}
    />
  );
}
