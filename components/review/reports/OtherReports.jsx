import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { sizes, space } from '@/constants/theme';

import { formatMoment } from '../times';
import ReportBadges from './ReportBadges';

export default function OtherReports({ reports, onOpen }) {
  return (
    <Card title="Other reports on this member">
      {reports.map((report) => (
        <Touchable key={report.id} onPress={() => onOpen(report.id)} style={styles.row}>
          <View style={styles.words}>
            <ReportBadges report={report}>
              <Text variant="caption" color="secondary">
                {formatMoment(report.createdAt)}
              </Text>
            </ReportBadges>
            {Boolean(report.note) && (
              <Text variant="small" numberOfLines={2}>
                {report.note}
              </Text>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="quiet" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
  words: { flex: 1, gap: space.xs },
});
