import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { FooterBar } from './FooterBar';
import { PageFrame } from './PageFrame';
import { PageHeader } from './PageHeader';

interface Props {
  title: string;
  /** A button that stays docked above the footer. */
  mainAction?: ReactNode;
}

/** A standard screen. Its child is a `ScrollBody` or a `PagedList`. */
export function Page({
  title,
  mainAction,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <PageFrame
      header={<PageHeader title={title} />}
      footer={
        <>
          {mainAction}
          <FooterBar />
        </>
      }
    >
      {children}
    </PageFrame>
  );
}
