import { buildClass } from '../../test/factories';
import { findCourse, indexCourses, pickUnusedColor, searchCourses } from './courses';

const courses = indexCourses([
  buildClass({ courseName: 'CSC1100', lecturer: null }),
  buildClass(),
  buildClass({ courseCode: 'MTH1101', courseName: 'Calculus I', color: '#0E9BD8' })
]);

test('csc 1100 and CSC1100 are one course', () => {
  expect(findCourse(courses, ' csc 1100').courseCode).toBe('CSC1100');
});

test('a course takes its name and lecturer from whichever class has them', () => {
  expect(courses.get('CSC1100')).toMatchObject({
    courseName: 'Computer Literacy',
    lecturer: 'Dr. Namara'
  });
});

test('a new course takes an unused colour', () => {
  expect(pickUnusedColor(courses)).toBe('#12A594');
});

test('search matches part of a name', () => {
  expect(searchCourses(courses, 'calc')).toMatchObject([{ courseCode: 'MTH1101' }]);
});
