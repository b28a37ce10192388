import fc from 'fast-check';
import type { Backup } from '../../../src/domain/backup';
import { MINUTE_MS } from '../../../src/domain/durations';
import { exportBackup, importBackup } from '../../../src/store/backupThunks';
import { buildTodo } from '../../support/buildTodo';
import type { Simulation } from '../createSimulation';
import { importTodo } from '../transitions';
import { defineStep, indexArbitrary, pickItem } from './defineStep';

function startImport(simulation: Simulation, backup: Backup): void {
  void simulation.startOperation(
    importBackup(backup, () => {}),
    {
      transitions: new Map(
        backup.todos.map(todo => [todo.id, importTodo(todo)]),
      ),
      hasSeveralWrites: true,
    },
  );
}

export const backupSteps = [
  defineStep('export', 2, {}, simulation => {
    void simulation.startOperation(exportBackup(), {});
  }),
  defineStep(
    'importExportedFile',
    2,
    { index: indexArbitrary },
    (simulation, { index }) => {
      const file = pickItem(simulation.phone.state.savedFiles, index);
      if (file) {
        startImport(simulation, JSON.parse(file.text) as Backup);
      }
    },
  ),
  defineStep(
    'importLongList',
    1,
    {
      todoCount: fc.integer({ min: 55, max: 75 }),
      spacingMinutes: fc.constantFrom(1, 20),
    },
    (simulation, { todoCount, spacingMinutes }) => {
      const { nowMs } = simulation.phone.state;
      const exportedAt = new Date(nowMs).toISOString();
      const todos = Array.from({ length: todoCount }, (_, index) =>
        buildTodo({
          id: `imported-${index}`,
          text: `Imported ${index}`,
          dueAt: new Date(
            nowMs + (index + 1) * spacingMinutes * MINUTE_MS,
          ).toISOString(),
          writeToCalendar: index % 20 === 0,
          updatedAt: exportedAt,
        }),
      );
      const { settings } = simulation;
      startImport(simulation, { exportedAt, settings, todos });
    },
  ),
];
