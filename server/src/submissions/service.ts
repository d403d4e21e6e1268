import {maskCnp, type Language} from '@hotar/core';

import type {SessionUser} from '../auth/sessions';
import type {Context} from '../context';
import {createDelivery} from '../deliveries/createDelivery';
import type {Delivery} from '../deliveries/schemas';
import type {Item} from '../items/schemas';
import {ApiError} from '../http/errors';
import {addWaiter, findOfficeEmail} from '../town-halls/repository';
import {encryptCnp} from './cnpEncryption';
import type {PdfRequest, SubmissionRequest} from './schemas';

interface RequestScope {
  user: SessionUser;
  itemId: string;
  language: Language;
}

function checkParcel(item: Item, reviewedSiruta: string | undefined): void {
  if (item.kind !== 'parcel') {
    throw new ApiError('parcel_required');
  }
  if (reviewedSiruta !== undefined && reviewedSiruta !== item.siruta) {
    throw new ApiError('city_changed');
  }
}

function getApplicant({applicantName, phone, postalAddress}: PdfRequest) {
  return {name: applicantName, phone, postalAddress};
}

export async function submitParcel(
  context: Context,
  scope: RequestScope,
  request: SubmissionRequest,
): Promise<Delivery> {
  const {id, writeId, siruta, cnp} = request;
  try {
    return await createDelivery(
      context,
      {...scope, id, writeId, type: 'submission'},
      async (item, transaction) => {
        checkParcel(item, siruta);
        const officeEmail = await findOfficeEmail(transaction, siruta);
        if (!officeEmail) {
          throw new ApiError('no_office_address');
        }
        return {
          recipients: [officeEmail],
          applicant: getApplicant(request),
          cnp: {
            encrypted: encryptCnp(cnp, context.config.cnpEncryptionKey, id),
            masked: maskCnp(cnp),
          },
          consent: {
            version: request.consentVersion,
            givenAt: request.consentedAt,
          },
        };
      },
    );
  } catch (error) {
    // Outside the transaction, which the refusal rolled back.
    if (error instanceof ApiError && error.code === 'no_office_address') {
      await addWaiter(context.pool, siruta, scope.user.id);
    }
    throw error;
  }
}

export function mailRequestPdf(
  context: Context,
  scope: RequestScope,
  request: PdfRequest,
): Promise<Delivery> {
  const {id, writeId, siruta} = request;
  return createDelivery(
    context,
    {...scope, id, writeId, type: 'pdf'},
    async (item, transaction) => {
      checkParcel(item, siruta);
      if (item.siruta && !(await findOfficeEmail(transaction, item.siruta))) {
        await addWaiter(transaction, item.siruta, scope.user.id);
      }
      return {recipients: [scope.user.email], applicant: getApplicant(request)};
    },
  );
}
