import type { ComponentProps } from 'react';
import { EmptyState } from '../common/EmptyState';
import { ScrollBody } from '../common/ScrollBody';
import { EditSkillsButton } from './EditSkillsButton';

/** A search that has nothing to list. The way on is to edit the skills, unless children give another. */
export function NothingToList({ children, ...props }: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollBody>
      <EmptyState {...props}>{children ?? <EditSkillsButton />}</EmptyState>
    </ScrollBody>
  );
}
