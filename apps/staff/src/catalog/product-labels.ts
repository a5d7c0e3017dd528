export const SOURCE_NAMES: Record<string, string> = {
  own: 'Your file',
  sanmar: 'SanMar',
  ss: 'S&S',
  shopify: 'Shopify',
  jds: 'JDS',
  demo: 'Demo data',
};

export const STATUS_LOOKS = {
  listed: { label: 'Listed', color: 'green' },
  hidden: { label: 'Hidden', color: 'yellow' },
  discontinued: { label: 'Discontinued', color: 'gray' },
};
