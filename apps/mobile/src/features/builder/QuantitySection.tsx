import { MAX_QUANTITY } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import type { ReactElement } from 'react';
import { Divider, Notice, Section, Stepper, Text } from '../../ui';
import type { SectionProps } from './section-props';

export function QuantitySection({
  draft: { quantity },
  change,
  data: { shop },
  plan,
}: SectionProps): ReactElement {
  const { nextBreak: step, totalCents } = plan;
  const { feeCents, vipWaivedFromCents } = shop.handling;
  const flatCents = Math.min(...shop.flatRates.map((rate) => rate.priceCents));
  return (
    <Section
      title={plan.sheet ? 'Sheets' : 'Quantity'}
      action={
        <Stepper
          label="Quantity"
          value={quantity}
          max={MAX_QUANTITY}
          onChange={(count) => change({ quantity: count })}
        />
      }
    >
      {step &&
        (step.totalCents <= totalCents ? (
          <Notice
            tone="success"
            message={`${step.quantity} pieces cost ${formatCents(step.totalCents)}, ${step.totalCents < totalCents ? 'less than' : 'the same as'} ${quantity}.`}
            action={{ label: `Make it ${step.quantity}`, onPress: () => change({ quantity: step.quantity }) }}
          />
        ) : (
          <Text variant="caption" tone="success">
            Add {step.quantity - quantity} more for {step.percentOff}% off. Other {plan.product.name} designs
            in your cart count too.
          </Text>
        ))}
      <Divider />
      <Text variant="caption" tone="secondary">
        Each order adds {formatCents(feeCents)} handling, waived for VIP members from{' '}
        {formatCents(vipWaivedFromCents)}. Shipping is a flat {formatCents(flatCents)}, and pickup is free.
        Sales tax is added where it applies.
      </Text>
    </Section>
  );
}
