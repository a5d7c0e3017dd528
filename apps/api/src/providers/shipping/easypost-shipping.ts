import { createHmac, timingSafeEqual } from 'node:crypto';
import type { PostalAddress, ShippingRate } from '@printshop/contract';
import { z } from 'zod';
import { ProviderError } from '../provider-error';
import type { Shipment, ShippingProvider } from './shipping-provider';

export interface EasyPostSettings {
  apiKey: string;
  webhookSecret: string;
  apiUrl: string;
  timeoutMs: number;
}

const rateReply = z.object({
  id: z.string(),
  carrier: z.string(),
  service: z.string(),
  /** Dollars, as text. */
  rate: z.string().regex(/^\d+(\.\d+)?$/),
  delivery_days: z.int().nullish(),
});
const shipmentReply = z.object({
  id: z.string(),
  rates: z.array(rateReply),
  messages: z.array(z.object({ type: z.string().nullish(), message: z.unknown() })).nullish(),
  tracking_code: z.string().nullish(),
  selected_rate: rateReply.nullish(),
  postage_label: z.object({ label_url: z.url() }).nullish(),
});
const addressReply = z.object({
  verifications: z.object({
    delivery: z.object({
      success: z.boolean(),
      errors: z.array(z.object({ code: z.string(), message: z.string() })),
    }),
  }),
});
const errorReply = z.object({ error: z.object({ message: z.string() }) });
const eventBody = z.object({
  id: z.string(),
  result: z.object({ status: z.unknown().optional(), tracking_code: z.string().nullish() }).nullish(),
});

/** These say that the check itself failed, and nothing about the address. */
const CHECK_OUTAGES = /UNAVAILABLE|TIMED_OUT/;

const toAddress = ({ name, line1, line2, city, state, zip }: PostalAddress): object => ({
  name,
  street1: line1,
  street2: line2,
  city,
  state,
  zip,
  country: 'US',
});

const toRate = ({ carrier, service, rate, delivery_days }: z.output<typeof rateReply>): ShippingRate => ({
  id: `${carrier}:${service}`,
  name: `${carrier.replace(/(DAP|Default)$/, '')} ${service.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ')}`,
  priceCents: Math.round(Number(rate) * 100),
  deliveryDays: delivery_days ?? null,
});

/** Over plain HTTP, since EasyPost's SDK ignores time-outs and rejects some correctly signed events. */
export function easyPostShipping({
  apiKey,
  webhookSecret,
  apiUrl,
  timeoutMs,
}: EasyPostSettings): ShippingProvider {
  const headers = { authorization: `Basic ${btoa(`${apiKey}:`)}`, 'content-type': 'application/json' };

  async function fetchAs<Value>(
    url: string,
    init: RequestInit,
    read: (reply: Response) => Promise<Value>,
  ): Promise<Value> {
    try {
      const reply = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
      if (reply.ok) return await read(reply);
      const refusal = errorReply.safeParse(await reply.json().catch(() => undefined));
      throw new Error(refusal.data?.error.message.replace(/\.$/, '') ?? `HTTP ${reply.status}`);
    } catch (error) {
      throw new ProviderError('EasyPost', error);
    }
  }

  const call = <Reply>(schema: z.ZodType<Reply>, path: string, body?: object): Promise<Reply> =>
    fetchAs(
      `${apiUrl}/v2${path}`,
      { headers, ...(body && { method: 'POST', body: JSON.stringify(body) }) },
      async (reply) => schema.parse(await reply.json()),
    );

  const create = ({ from, to, parcel }: Shipment, reference?: string) =>
    call(shipmentReply, '/shipments', {
      shipment: {
        reference,
        from_address: toAddress(from),
        to_address: toAddress(to),
        parcel: {
          weight: parcel.weightOz,
          length: parcel.lengthIn,
          width: parcel.widthIn,
          height: parcel.heightIn,
        },
        options: { label_format: 'PNG', label_size: '4x6' },
      },
    });

  return {
    async rates(shipment) {
      const { rates, messages } = await create(shipment);
      // One failing carrier leaves the others' rates good.
      const failure = messages?.find(({ type }) => type === 'rate_error');
      if (rates.length === 0 && failure) throw new ProviderError('EasyPost', failure.message);
      // Two accounts with one carrier offer the same service. The cheaper comes last, and so stays.
      const dearestFirst = rates.map(toRate).sort((a, b) => b.priceCents - a.priceCents);
      return [...new Map(dearestFirst.map((rate) => [rate.id, rate])).values()];
    },
    async addressProblem(address) {
      const { verifications } = await call(addressReply, '/addresses', {
        address: toAddress(address),
        verify: true,
      });
      const { success, errors } = verifications.delivery;
      if (success) return null;
      if (errors.some(({ code }) => CHECK_OUTAGES.test(code)))
        throw new ProviderError('EasyPost', errors[0]?.message);
      return errors[0]?.message.replace(/\.$/, '').toLowerCase() ?? 'address not found';
    },
    createShipment: async (shipment, reference) => (await create(shipment, reference)).id,
    async buyLabel(shipmentId, _shipment, choose) {
      // Buying has no idempotency key, so first see whether an earlier try went through.
      let shipment = await call(shipmentReply, `/shipments/${shipmentId}`);
      if (!shipment.postage_label) {
        const offered = shipment.rates.toSorted((a, b) => Number(a.rate) - Number(b.rate));
        const rates = offered.map(toRate);
        const id = offered[rates.indexOf(choose(rates))]?.id;
        shipment = await call(shipmentReply, `/shipments/${shipmentId}/buy`, { rate: { id } });
      }
      const { tracking_code: trackingNumber, selected_rate: rate, postage_label: label } = shipment;
      if (!trackingNumber || !rate || !label) throw new ProviderError('EasyPost', 'The label is not ready');
      const png = await fetchAs(
        label.label_url,
        {},
        async (reply) => new Uint8Array(await reply.arrayBuffer()),
      );
      return {
        trackingNumber,
        carrier: rate.carrier,
        service: rate.service,
        costCents: toRate(rate).priceCents,
        png,
      };
    },
    readEvent(rawBody, signature) {
      const mac = createHmac('sha256', webhookSecret.normalize('NFKD')).update(rawBody).digest('hex');
      const [given, right] = [Buffer.from(signature), Buffer.from(`hmac-sha256-hex=${mac}`)];
      if (given.length !== right.length || !timingSafeEqual(given, right)) return undefined;
      const { id, result } = eventBody.parse(JSON.parse(rawBody));
      return {
        id,
        deliveredTrackingNumber: (result?.status === 'delivered' && result.tracking_code) || null,
      };
    },
  };
}
