import {match} from 'ts-pattern';

import type {Item, ItemContent} from '@/sync/item';

import {createNewParcel} from '../../itemFixtures';
import {
  dropRequest,
  loseResponse,
  truncateResponse,
  type Phone,
  type RequestHandler,
} from './phone';

/** Correct clocks run behind the server's, so that it clamps none of their times. */
const CLOCK_START_OFFSET_MS = -3_600_000;
const STEP_DURATION_MS = 1_000;

export type UserAction = {phoneIndex: 0 | 1} & (
  | {type: 'create' | 'saveForm'}
  | {type: 'edit'; itemIndex: number; isPublic: boolean}
  | {type: 'delete' | 'openForm'; itemIndex: number}
);

interface RequestPlan {
  fault:
    | 'none'
    | 'droppedRequest'
    | 'delayedRequest'
    | 'lostResponse'
    | 'truncatedResponse'
    | 'fullStorage'
    | 'restart';
  actionInFlight: UserAction | null;
}

export type Action =
  | UserAction
  | ({phoneIndex: 0 | 1} & (
      | {type: 'sync'; requests: readonly RequestPlan[]}
      | {type: 'restart' | 'deliverDelayedRequest'}
      | {type: 'setClock'; skewMs: number}
    ));

/** Plays actions on two phones, and records what their users did and saw. */
export class Simulation {
  readonly history = {
    /** The step of each save, by the name that it wrote. */
    saveSteps: new Map<string, number>(),
    /** The versions that a user edited or deleted with them in view. */
    replacements: [] as {itemId: string; name: string}[],
    deletions: [] as {itemId: string; step: number}[],
  };

  private readonly clockSkewsMs: [number, number] = [0, 0];
  private readonly openForms = new Map<Phone, Item>();
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private step = 0;

  constructor(readonly phones: [Phone, Phone]) {}

  async run(actions: Action[]): Promise<void> {
    for (const action of actions) {
      const phone = this.phones[action.phoneIndex];
      await match(action)
        .with({type: 'sync'}, ({requests}) => this.sync(phone, requests))
        .with({type: 'restart'}, () => phone.restart())
        .with({type: 'deliverDelayedRequest'}, () => this.deliverRequest())
        .with({type: 'setClock'}, ({phoneIndex, skewMs}) => {
          this.clockSkewsMs[phoneIndex] = skewMs;
        })
        .otherwise(userAction => this.runUserAction(userAction));
    }
  }

  /** Syncs without faults, before and after the delayed requests arrive. */
  async settle(): Promise<void> {
    const [first, second] = this.phones;
    await first.sync();
    await second.sync();
    while (this.delayedRequests.length > 0) {
      await this.deliverRequest();
    }
    await first.sync();
    await second.sync();
  }

  private runUserAction(action: UserAction): void {
    const phone = this.phones[action.phoneIndex];
    this.step += 1;
    phone.clockOffsetMs =
      CLOCK_START_OFFSET_MS +
      this.step * STEP_DURATION_MS +
      this.clockSkewsMs[action.phoneIndex];

    if (action.type === 'create') {
      phone.items.create(createNewParcel({name: this.recordSave()}));
    } else if ('itemIndex' in action) {
      this.runItemAction(phone, action);
    } else {
      this.saveForm(phone);
    }
  }

  private runItemAction(
    phone: Phone,
    action: Extract<UserAction, {itemIndex: number}>,
  ): void {
    // Ordered by name, because IDs and times differ between runs.
    const items = phone.items
      .list()
      .toSorted((first, second) => first.name.localeCompare(second.name));
    const item = items[action.itemIndex % items.length];
    if (!item) {
      return;
    }
    if (action.type === 'edit') {
      this.edit(phone, item, {
        visibility: action.isPublic ? 'public' : 'private',
      });
    } else if (action.type === 'openForm') {
      this.openForms.set(phone, item);
    } else {
      this.recordReplacement(item);
      this.history.deletions.push({itemId: item.id, step: this.step});
      phone.items.delete(item.id);
    }
  }

  /** Saves an edit of a version that sync may have replaced since. */
  private saveForm(phone: Phone): void {
    const item = this.openForms.get(phone);
    if (!item) {
      return;
    }
    const current = phone.items.get(item.id);
    if (current && current.syncState !== 'synced') {
      // The same user saved it, and so has it in view.
      this.recordReplacement(current);
    }
    this.openForms.delete(phone);
    this.edit(phone, item, {});
  }

  private edit(phone: Phone, item: Item, changes: Partial<ItemContent>): void {
    this.recordReplacement(item);
    phone.items.update(item, {...changes, name: this.recordSave()});
  }

  private recordSave(): string {
    const name = `Version ${this.step}`;
    this.history.saveSteps.set(name, this.step);
    return name;
  }

  private recordReplacement({id, name}: Item): void {
    this.history.replacements.push({itemId: id, name});
  }

  private async sync(phone: Phone, requests: readonly RequestPlan[]) {
    const plans = [...requests];
    await phone.sync((config, send) => {
      const plan = plans.shift();
      if (plan?.actionInFlight && !phone.device.getState().isStorageFull) {
        this.runUserAction(plan.actionInFlight);
      }
      return this.createHandler(phone, plan?.fault ?? 'none')(config, send);
    });
    phone.device.setState({isStorageFull: false});
  }

  private createHandler(phone: Phone, fault: RequestPlan['fault']) {
    const handlers: Record<typeof fault, RequestHandler> = {
      none: (_config, send) => send(),
      droppedRequest: dropRequest,
      lostResponse: loseResponse,
      truncatedResponse: truncateResponse,
      delayedRequest: (config, send) => {
        this.delayedRequests.push(send);
        return dropRequest(config, send);
      },
      fullStorage: (_config, send) => {
        phone.device.setState({isStorageFull: true});
        return send();
      },
      restart: (_config, send) => {
        phone.restart();
        return send();
      },
    };
    return handlers[fault];
  }

  private async deliverRequest(): Promise<void> {
    // The phone that sent it no longer waits for the response, a 404 included.
    await this.delayedRequests
      .shift()?.()
      .catch(() => {});
  }
}
