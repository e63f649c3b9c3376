import type { ReactElement } from 'react';
import { StatusChip } from '../../components/Chip';
import { Heading } from '../../components/Heading';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActor, useNow } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatQuantity, formatShortDate } from '../../i18n/format';
import { getCourseStatus } from '../../rules/carePlans';
import { isRoleAllowed } from '../../rules/permissions';
import { saveTreatmentCourse } from '../../services/care/planCommands';
import { listTreatmentCourses } from '../../services/care/queries';
import type { TreatmentCourseRow } from '../../types/care';
import type { Elephant } from '../../types/elephants';
import { joinDetails } from '../../utils/text';

export function CourseList({
  elephant,
}: {
  elephant: Elephant;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const now = useNow();
  const canEdit = isRoleAllowed(useActor(), saveTreatmentCourse.access);
  const { data: courses = [] } = useLiveQuery(
    listTreatmentCourses,
    elephant.id,
  );

  function renderCourse(course: TreatmentCourseRow): ReactElement {
    const status = getCourseStatus(
      course,
      elephant.lifeStatus === 'active',
      now,
    );
    return (
      <ListRow
        key={course.id}
        title={course.itemName}
        subtitle={joinDetails(
          formatQuantity(course.qty, course.unit),
          course.times.join(', '),
        )}
        note={t('care.courseProgress', {
          given: course.givenCount,
          total: course.dayCount * course.times.length,
          date: formatShortDate(course.lastDoseDate),
        })}
        badge={<StatusChip of="planStatus" value={status} />}
        onPress={
          canEdit
            ? () =>
                navigation.navigate('CourseForm', {
                  id: course.id,
                  elephantId: elephant.id,
                })
            : undefined
        }
      />
    );
  }

  return courses.length > 0 ? (
    <Stack gap="sm">
      <Heading title={t('enums.searchKind.course')} />
      {courses.map(renderCourse)}
    </Stack>
  ) : null;
}
