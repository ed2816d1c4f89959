import { MINUTE_MS, type Project } from '@kosmark/domain';
import { noop } from 'es-toolkit';
import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createSampleJpeg, createSamplePdf } from '../adapters/sampleFiles';
import { queueTestUpdate } from '../testing/app/queueTestUpdate';
import { assertInvariants, type ExpectedState } from './invariants';
import type { NetworkFault, Step } from './schedule';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedPhone } from './SimulatedPhone';
import type { SimulatedDivision } from './startSimulatedDivision';

export interface RunCounts {
  submittedCount: number;
  retainedCount: number;
  networkFaultCount: number;
  launchCount: number;
}

/** Never awaits `action`: the calls of a killed app never settle, and injected faults reject them. */
function detachAction(action: Promise<void>): void {
  action.catch(noop);
}

/** Applies one schedule to a new phone, then removes the faults and checks the outcome. */
export class ScheduleRun {
  private readonly network: SimulatedNetwork;
  private readonly phone: SimulatedPhone;
  private readonly expectedState: ExpectedState;
  private readonly counts = { networkFaultCount: 0, launchCount: 0 };
  private isAssigned = true;

  constructor(
    private readonly division: SimulatedDivision,
    project: Project,
  ) {
    this.network = new SimulatedNetwork(division.router);
    this.phone = new SimulatedPhone(division.server.url, this.network);
    this.expectedState = { project, expectedUpdates: [], hasBeenUnassigned: false };
  }

  async runSchedule(steps: Step[]): Promise<RunCounts> {
    const { division, phone } = this;
    await phone.observeWrites();
    await this.waitUntilIdle();
    for (const step of steps) {
      if (!phone.services) {
        await phone.switchUser(division.officers[0]);
        await this.waitUntilIdle();
      }
      await this.applyStep(step);
      await this.waitUntilIdle();
    }

    phone.removeFaults();
    for (const officer of division.officers) {
      await phone.switchUser(officer);
      await this.waitUntilIdle();
      await this.answerRequests(Infinity, null);
    }
    phone.killApp();
    return {
      ...this.counts,
      ...(await assertInvariants(division, phone.device, this.expectedState)),
    };
  }

  /** The device's ports settle within one turn of the event loop. A killed app is launched again. */
  private async waitUntilIdle(): Promise<void> {
    await setImmediate();
    while (!this.phone.isAppRunning) {
      this.counts.launchCount += 1;
      await this.phone.launchApp();
      await setImmediate();
    }
  }

  private async applyStep(step: Step): Promise<void> {
    const { division, expectedState, phone } = this;
    const { appLifecycle, clock, connectivity, outboxStorage } = phone.device;
    switch (step.type) {
      case 'saveUpdate':
        return detachAction(this.saveUpdate(step.hasDocument));
      case 'answerRequests':
        return this.answerRequests(step.successCount, step.fault);
      case 'advanceTime':
        await this.network.timeOutStalledRequests();
        return clock.advanceTime(step.durationMs);
      case 'jumpClock':
        return clock.setTime(step.time);
      case 'toggleConnectivity':
        return connectivity.setOnline(!connectivity.isOnline());
      case 'enterForeground':
        return appLifecycle.enterForeground();
      case 'reopenSocket':
        return phone.reopenSocket();
      case 'restartApp':
        return phone.killApp();
      case 'switchUser': {
        const [firstOfficer, secondOfficer] = division.officers;
        const isFirstSignedIn = phone.services?.userId === firstOfficer.id;
        return phone.switchUser(isFirstSignedIn ? secondOfficer : firstOfficer);
      }
      case 'expireAccessToken':
        return division.server.advanceTime(16 * MINUTE_MS);
      case 'expireSession':
        return division.expireSessions();
      case 'toggleAssignment':
        this.isAssigned = !this.isAssigned;
        expectedState.hasBeenUnassigned = true;
        return division.setAssignment(expectedState.project, this.isAssigned);
      case 'retryRejected':
      case 'resendRejected':
        return detachAction(this.handleRejectedRecord(step.type));
      case 'failWrites':
        phone.device[step.target].failingWriteCount = step.writeCount;
        return;
      case 'failReads':
        outboxStorage.failingReadCount = step.readCount;
        return;
      case 'crashAfterWrites':
        phone.writesUntilCrash = step.writeCount;
    }
  }

  private async answerRequests(successCount: number, fault: NetworkFault | null): Promise<void> {
    for (let count = 0; count < successCount; count += 1) {
      if (!(await this.network.answerNextRequest(null))) {
        return;
      }
      await this.waitUntilIdle();
    }
    if (fault && (await this.network.answerNextRequest(fault))) {
      this.counts.networkFaultCount += 1;
    }
  }

  private async saveUpdate(hasDocument: boolean): Promise<void> {
    const { device, services } = this.phone;
    if (!services) {
      return;
    }
    const remarks = `Site visit ${this.expectedState.expectedUpdates.length + 1}`;
    const photo = { kind: 'photo', bytes: createSampleJpeg() } as const;
    const pdf = { kind: 'document', bytes: createSamplePdf(remarks) } as const;
    const files = hasDocument ? [photo, pdf] : [photo];
    const expectedUpdate = {
      remarks,
      authorId: services.userId,
      fileDigests: files.map(({ bytes }) => hash('sha256', bytes)),
      isAcknowledged: false,
      isMovedToDrafts: false,
    };
    this.expectedState.expectedUpdates.push(expectedUpdate);
    await queueTestUpdate(device, services.outbox, this.expectedState.project, { remarks, files });
    expectedUpdate.isAcknowledged = true;
  }

  private async handleRejectedRecord(action: 'retryRejected' | 'resendRejected'): Promise<void> {
    const { services } = this.phone;
    const record = services?.outbox.store.getState().records.find(({ rejection }) => rejection);
    const expectedUpdate = this.expectedState.expectedUpdates.find(
      ({ remarks }) => remarks === record?.remarks,
    );
    if (!services || !record || !expectedUpdate) {
      return;
    }
    if (action === 'retryRejected') {
      return services.sender.retryRecord(record.id);
    }
    expectedUpdate.isMovedToDrafts = true;
    await services.outbox.moveToDrafts(record.id);
    await services.outbox.saveDraft(services.outbox.findRecord(record.id) ?? record, 'queued');
  }
}
