CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_sequence" bigint DEFAULT 0 NOT NULL,
	"checkpoint" uuid,
	"record_count" integer DEFAULT 0 NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"owner_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "photos_owner_id_file_name_pk" PRIMARY KEY("owner_id","file_name")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"transaction_id" text NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"tier" text NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp with time zone,
	"will_renew" boolean NOT NULL,
	"verified_at" timestamp with time zone NOT NULL,
	"account_id" uuid,
	CONSTRAINT "purchases_store_transaction_id_pk" PRIMARY KEY("store","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "revoked_transactions" (
	"store" text NOT NULL,
	"transaction_id" text NOT NULL,
	CONSTRAINT "revoked_transactions_store_transaction_id_pk" PRIMARY KEY("store","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"code" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"snapshot" jsonb NOT NULL,
	"snapshot_hash" text NOT NULL,
	"plan_name" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "commits_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"owner_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"body" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"version" text NOT NULL,
	"writes" jsonb NOT NULL,
	"is_conflict_copy" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"size_bytes" integer NOT NULL,
	CONSTRAINT "plans_owner_id_id_collection_pk" PRIMARY KEY("owner_id","id","collection")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"body" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"version" text NOT NULL,
	"writes" jsonb NOT NULL,
	"is_conflict_copy" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"size_bytes" integer NOT NULL,
	CONSTRAINT "records_owner_id_id_collection_pk" PRIMARY KEY("owner_id","id","collection")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_codes_email_index" ON "email_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "email_codes_expires_at_index" ON "email_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "purchases_account_id_index" ON "purchases" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shares_owner_id_snapshot_hash_index" ON "shares" USING btree ("owner_id","snapshot_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "plans_owner_id_sequence_index" ON "plans" USING btree ("owner_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "records_owner_id_sequence_index" ON "records" USING btree ("owner_id","sequence");