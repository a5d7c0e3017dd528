import type { NotificationType } from '@printshop/contract';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Printer from 'lucide-react-native/icons/printer';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconType } from '../../ui';

export const KINDS: Record<NotificationType, { label: string; detail: string; icon: IconType }> = {
  production: { label: 'In production', detail: 'We start printing your order', icon: Printer },
  shipped: { label: 'Shipped', detail: 'A parcel leaves, with its tracking number', icon: Truck },
  pickup: { label: 'Ready for pickup', detail: 'Your order is at the counter', icon: Store },
  credit: { label: 'Credit earned', detail: 'Cashback and store credit', icon: Wallet },
  hold: { label: 'Holds', detail: 'We need something from you', icon: CirclePause },
  cancellation: { label: 'Cancellations', detail: 'An order or an item is canceled', icon: CircleX },
  refund: { label: 'Refunds', detail: 'Money is on its way back', icon: Undo },
  reply: { label: 'Answers', detail: 'We answer a problem you reported', icon: MessageSquare },
};
