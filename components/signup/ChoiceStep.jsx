import { ChoiceGroup, WizardFrame } from '@/components/ui';

import OptionTiles from './OptionTiles';
import SlideIn from './SlideIn';

const LONGEST_TILE_LABEL = 16;

/** A posed single-choice question. Other props go to the frame. */
export default function ChoiceStep({ question, onAnswer, ...frame }) {
  const { chapter, prompt, hint, options, chosen } = question;
  const fitTiles = options.every(({ label }) => label.length <= LONGEST_TILE_LABEL);
  const group = { label: prompt, options, value: chosen?.key, onChange: onAnswer };

  return (
    <WizardFrame eyebrow={chapter} title={prompt} subtitle={hint} {...frame}>
      <SlideIn>
        {fitTiles ? <OptionTiles {...group} /> : <ChoiceGroup hideLabel {...group} />}
      </SlideIn>
    </WizardFrame>
  );
}
