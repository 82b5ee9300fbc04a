import { serve } from "@/server/http/serve";
import { approveCredential, rejectCredential } from "@/server/services/credentials/decide";
import { readDocument, readDocumentPage } from "@/server/services/credentials/documents";
import { countQueue, listQueue } from "@/server/services/credentials/queue";
import { listCredentials } from "@/server/services/credentials/records";
import { removeCredential } from "@/server/services/credentials/remove";
import { readReviewCase } from "@/server/services/credentials/review-case";
import { submitCredential } from "@/server/services/credentials/submit";
import * as review from "@/shared/contracts/credential-review";
import * as own from "@/shared/contracts/credentials";

export const credentialRoutes = [
  serve(own.submitCredential, ({ ctx, actor, body, files, fileNames }) =>
    submitCredential(ctx, actor, body, files, fileNames),
  ),
  serve(own.readDocument, ({ ctx, actor, params, query }) => readDocument(ctx, actor, params.id, query.documentId)),
  serve(own.readDocumentPage, ({ ctx, actor, params, query }) => readDocumentPage(ctx, actor, params, query.page)),
  serve(own.listCredentials, ({ ctx, actor }) => listCredentials(ctx, actor.userId)),
  serve(own.removeCredential, ({ ctx, actor, params }) => removeCredential(ctx, actor, params.id)),
  serve(review.readReviewCase, ({ ctx, params }) => readReviewCase(ctx, params.id)),
  serve(review.listQueue, ({ ctx, query }) => listQueue(ctx, query)),
  serve(review.countQueue, ({ ctx, query }) => countQueue(ctx, query)),
  serve(review.approveCredential, ({ ctx, actor, params, body }) => approveCredential(ctx, actor, params.id, body)),
  serve(review.rejectCredential, ({ ctx, actor, params, body }) => rejectCredential(ctx, actor, params.id, body)),
];
