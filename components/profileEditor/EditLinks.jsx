import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';

const EDITORS = [
  { icon: 'images-outline', label: 'Edit photos', href: '/account/profile/photos' },
  { icon: 'list-outline', label: 'Change answers', href: '/account/profile/answers' },
];

export default function EditLinks() {
  const router = useRouter();
  return (
    <Row wrap>
      {EDITORS.map(({ href, ...button }) => (
        <Button
          key={href}
          compact
          variant="secondary"
          onPress={() => router.push(href)}
          style={styles.button}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
