import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export interface Page {
  /** Under /staff. */
  path: string;
  component: ComponentType;
  /** Without it, the page is reached only by links. */
  menu?: { label: string; icon: LucideIcon };
}
