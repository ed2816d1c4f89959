import { sortProjects } from '../projectSort';
import { buildProject, listIds } from './buildProject';

const POSITION = { lat: 17, lng: 74 };

test('sortProjects by cost compares amounts numerically, highest first', () => {
  const projects = [
    buildProject({ id: 'lower', sanctionedCost: '900.00' }),
    buildProject({ id: 'higher', sanctionedCost: '1000.00' }),
  ];

  expect(listIds(sortProjects(projects, 'cost'))).toEqual(['higher', 'lower']);
});

test('sortProjects by target_date puts the earliest first', () => {
  const projects = [
    buildProject({ id: 'later', targetDate: '2027-03-01' }),
    buildProject({ id: 'earlier', targetDate: '2026-12-31' }),
  ];

  expect(listIds(sortProjects(projects, 'target_date'))).toEqual(['earlier', 'later']);
});

test('sortProjects by target_date puts a finished project last', () => {
  const projects = [
    buildProject({ id: 'finished', status: 'completed', targetDate: '2025-01-01' }),
    buildProject({ id: 'unfinished', targetDate: '2027-03-01' }),
  ];

  expect(listIds(sortProjects(projects, 'target_date'))).toEqual(['unfinished', 'finished']);
});

test('sortProjects by distance puts the nearest first', () => {
  const projects = [
    buildProject({ id: 'far', lat: 17.5, lng: 74 }),
    buildProject({ id: 'near', lat: 17.1, lng: 74 }),
  ];

  expect(listIds(sortProjects(projects, 'distance', POSITION))).toEqual(['near', 'far']);
});

test('sortProjects by distance puts a project without a location last', () => {
  const projects = [
    buildProject({ id: 'unlocated', lat: null, lng: null }),
    buildProject({ id: 'located' }),
  ];

  expect(listIds(sortProjects(projects, 'distance', POSITION))).toEqual(['located', 'unlocated']);
});

test('sortProjects by distance measures to the alignment', () => {
  const pin = { lat: 17.5, lng: 74 };
  const projects = [
    buildProject({ id: 'point', lat: 17.1, lng: 74 }),
    buildProject({ id: 'line', ...pin, alignmentPoints: [pin, POSITION] }),
  ];

  expect(listIds(sortProjects(projects, 'distance', POSITION))).toEqual(['line', 'point']);
});

test('sortProjects by distance without a position keeps the order', () => {
  const projects = [buildProject({ id: 'first', lat: 18 }), buildProject({ id: 'second', lat: 1 })];

  expect(listIds(sortProjects(projects, 'distance'))).toEqual(['first', 'second']);
});
