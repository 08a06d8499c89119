import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceGroup, FieldFrame, Icon, Sheet, Text, Touchable } from '@/components/ui';
import { inputBoxStyle } from '@/components/ui/FieldFrame';
import { useTheme } from '@/contexts/ThemeContext';

export default function AreaField({ areas, value, partner, onChange }) {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const fans = partner.area.shared ? 'You both like' : `${partner.nickname} likes`;

  function choose(key) {
    setOpen(false);
    onChange(areas.find((area) => area.key === key));
  }

  return (
    <FieldFrame label="Area" hint={value.key === partner.area.key && `${fans} to meet here.`}>
      <Touchable
        aria-label={`Area: ${value.label}`}
        onPress={() => setOpen(true)}
        style={[inputBoxStyle(colors, { focused: isOpen }), styles.box]}
      >
        <Text>{value.label}</Text>
        <Icon name="chevron-down" color="accent" />
      </Touchable>
      <Sheet visible={isOpen} title="Where to meet" onClose={() => setOpen(false)}>
        <ChoiceGroup
          chips
          hideLabel
          label="Area"
          options={areas.map(({ key, label }) => ({ key, label }))}
          value={value.key}
          onChange={choose}
        />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
