import type { ReactElement } from 'react';
import type { NextPage } from '../../hooks';

/** What a feature contributes to the project detail, which shows its tabs in one virtualised list. */
export interface TabContent {
  /** Each row has a unique `key` and its own bottom spacing. */
  rows: ReactElement[];
  /** The tab's primary action, pinned at the bottom. */
  footer: ReactElement | null;
  nextPage?: NextPage;
}
