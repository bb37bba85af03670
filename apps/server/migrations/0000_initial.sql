CREATE TABLE "analyses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"mode" text NOT NULL,
	"template_id" text,
	"template_name" text,
	"template_sections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"prompt" text NOT NULL,
	"topic" text NOT NULL,
	"file_ids" uuid[] NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"result_text" text DEFAULT '' NOT NULL,
	"sections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"coverage" jsonb,
	"has_purged_source" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "citations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"file_id" uuid NOT NULL,
	"analysis_id" uuid NOT NULL,
	"marker" integer NOT NULL,
	"segment_id" uuid NOT NULL,
	"transcript_version" integer NOT NULL,
	"speaker" text NOT NULL,
	"start_ms" integer NOT NULL,
	"end_ms" integer NOT NULL,
	"quote" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"file_id" uuid NOT NULL,
	"time_ms" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_codes_owner_id_purpose_pk" PRIMARY KEY("owner_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"access_token_hash" text NOT NULL,
	"access_token_expires_at" timestamp with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_seen_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_accessTokenHash_unique" UNIQUE("access_token_hash"),
	CONSTRAINT "devices_refreshTokenHash_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "devices_previousRefreshTokenHash_unique" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"title" text NOT NULL,
	"tag" text,
	"language" text NOT NULL,
	"speaker_count" integer,
	"media_type" text NOT NULL,
	"source" text NOT NULL,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"size_bytes" bigint DEFAULT 0 NOT NULL,
	"part_size_bytes" integer DEFAULT 0 NOT NULL,
	"expected_sha256" text,
	"storage_key" text,
	"sha256" text,
	"playback_size_bytes" integer,
	"status" text NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"is_waiting_for_minutes" boolean DEFAULT false NOT NULL,
	"failure_code" text,
	"transcript_id" uuid,
	"live_draft" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "upload_parts" (
	"file_id" uuid NOT NULL,
	"part_number" integer NOT NULL,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "upload_parts_file_id_part_number_pk" PRIMARY KEY("file_id","part_number")
);
--> statement-breakpoint
CREATE TABLE "live_audio" (
	"file_id" uuid NOT NULL,
	"decoded_ms" integer NOT NULL,
	CONSTRAINT "live_audio_file_id_pk" PRIMARY KEY("file_id")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"occurred_at" timestamp with time zone DEFAULT now() NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"device_id" uuid,
	"action" text NOT NULL,
	"operation" text NOT NULL,
	"resource_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"domain" text NOT NULL,
	"issuer" text NOT NULL,
	"client_id" text NOT NULL,
	"compliance_standards" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"retention_days" integer,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "organizations_domain_unique" UNIQUE("domain")
);
--> statement-breakpoint
CREATE TABLE "plan_requests" (
	"owner_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "plan_requests_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"email_verified_at" timestamp with time zone,
	"password_hash" text,
	"display_name" text NOT NULL,
	"org_id" uuid,
	"plan" text DEFAULT 'free' NOT NULL,
	"vocabulary" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"change_sequence" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "expired_files" (
	"file_id" uuid NOT NULL,
	"expired_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "expired_files_file_id_pk" PRIMARY KEY("file_id")
);
--> statement-breakpoint
CREATE TABLE "review_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"file_id" uuid NOT NULL,
	"minutes" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"payment_ref" text,
	"eta_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_payments" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"payer_id" uuid NOT NULL,
	"payment_ref" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"paid_at" timestamp with time zone DEFAULT now() NOT NULL,
	"delivered_at" timestamp with time zone,
	"refunded_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "search_blocks" (
	"file_id" uuid NOT NULL,
	"start_index" integer NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_segments" (
	"file_id" uuid NOT NULL,
	"segment_index" integer NOT NULL,
	"segment_id" uuid NOT NULL,
	"tokens" text NOT NULL,
	CONSTRAINT "search_segments_file_id_segment_index_pk" PRIMARY KEY("file_id","segment_index")
);
--> statement-breakpoint
CREATE TABLE "search_titles" (
	"file_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"tokens" text NOT NULL,
	CONSTRAINT "search_titles_file_id_pk" PRIMARY KEY("file_id")
);
--> statement-breakpoint
CREATE TABLE "mutations" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "mutations_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"entity" text NOT NULL,
	CONSTRAINT "tombstones_owner_id_id_entity_pk" PRIMARY KEY("owner_id","id","entity")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"field" text NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"prompt" text NOT NULL,
	"sections" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transcription_chunks" (
	"run_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"group_index" integer NOT NULL,
	"spans" jsonb NOT NULL,
	"channel_turns" jsonb NOT NULL,
	"offset_bytes" bigint NOT NULL,
	"size_bytes" integer NOT NULL,
	"words" jsonb,
	"voice_features" "bytea",
	CONSTRAINT "transcription_chunks_run_id_index_pk" PRIMARY KEY("run_id","index")
);
--> statement-breakpoint
CREATE TABLE "transcription_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"file_id" uuid NOT NULL,
	"language" text NOT NULL,
	"speaker_count" integer,
	"is_repeat" boolean DEFAULT false NOT NULL,
	CONSTRAINT "transcription_runs_fileId_unique" UNIQUE("file_id")
);
--> statement-breakpoint
CREATE TABLE "segments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"file_id" uuid NOT NULL,
	"transcript_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"speaker" text NOT NULL,
	"start_ms" integer NOT NULL,
	"end_ms" integer NOT NULL,
	"text" text NOT NULL,
	"original_text" text,
	"words" jsonb NOT NULL,
	"low_confidence_word_idx" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"conflicts" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transcripts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"change_sequence" bigint NOT NULL,
	"file_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"engine" text NOT NULL,
	"provider_job_id" text NOT NULL,
	"confidence" real NOT NULL,
	"version" integer NOT NULL,
	"segment_count" integer NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "analysis_charges" (
	"owner_id" uuid NOT NULL,
	"analysis_id" uuid NOT NULL,
	"month" text NOT NULL,
	CONSTRAINT "analysis_charges_owner_id_analysis_id_pk" PRIMARY KEY("owner_id","analysis_id")
);
--> statement-breakpoint
CREATE TABLE "minute_charges" (
	"owner_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"month" text NOT NULL,
	"minutes" integer NOT NULL,
	CONSTRAINT "minute_charges_owner_id_file_id_month_pk" PRIMARY KEY("owner_id","file_id","month")
);
--> statement-breakpoint
ALTER TABLE "analyses" ADD CONSTRAINT "analyses_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "citations" ADD CONSTRAINT "citations_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "citations" ADD CONSTRAINT "citations_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "citations" ADD CONSTRAINT "citations_analysis_id_analyses_id_fk" FOREIGN KEY ("analysis_id") REFERENCES "public"."analyses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_parts" ADD CONSTRAINT "upload_parts_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_audio" ADD CONSTRAINT "live_audio_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_requests" ADD CONSTRAINT "plan_requests_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expired_files" ADD CONSTRAINT "expired_files_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_orders" ADD CONSTRAINT "review_orders_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_orders" ADD CONSTRAINT "review_orders_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_payments" ADD CONSTRAINT "review_payments_payer_id_profiles_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_blocks" ADD CONSTRAINT "search_blocks_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_segments" ADD CONSTRAINT "search_segments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_titles" ADD CONSTRAINT "search_titles_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutations" ADD CONSTRAINT "mutations_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcription_chunks" ADD CONSTRAINT "transcription_chunks_run_id_transcription_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."transcription_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcription_runs" ADD CONSTRAINT "transcription_runs_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "segments" ADD CONSTRAINT "segments_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "segments" ADD CONSTRAINT "segments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "segments" ADD CONSTRAINT "segments_transcript_id_transcripts_id_fk" FOREIGN KEY ("transcript_id") REFERENCES "public"."transcripts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcripts" ADD CONSTRAINT "transcripts_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcripts" ADD CONSTRAINT "transcripts_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "analysis_charges" ADD CONSTRAINT "analysis_charges_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "minute_charges" ADD CONSTRAINT "minute_charges_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "analyses_owner_id_change_sequence_id_index" ON "analyses" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "citations_owner_id_change_sequence_id_index" ON "citations" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "citations_analysis_id_index" ON "citations" USING btree ("analysis_id");--> statement-breakpoint
CREATE INDEX "citations_file_id_index" ON "citations" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "bookmarks_owner_id_change_sequence_id_index" ON "bookmarks" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "bookmarks_file_id_index" ON "bookmarks" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "identities_owner_id_index" ON "identities" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "devices_owner_id_index" ON "devices" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_change_sequence_id_index" ON "files" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "audit_events_org_id_id_index" ON "audit_events" USING btree ("org_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_email_index" ON "profiles" USING btree ("email",("email_verified_at" is null));--> statement-breakpoint
CREATE INDEX "review_orders_owner_id_change_sequence_id_index" ON "review_orders" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "review_orders_file_id_index" ON "review_orders" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "search_blocks_file_id_index" ON "search_blocks" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "search_blocks_lexemes_index" ON "search_blocks" USING gin ("lexemes") WITH (gin_pending_list_limit=1024);--> statement-breakpoint
CREATE INDEX "search_titles_owner_id_index" ON "search_titles" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "tombstones_owner_id_change_sequence_id_index" ON "tombstones" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "templates_owner_id_change_sequence_id_index" ON "templates" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "segments_owner_id_change_sequence_id_index" ON "segments" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "segments_transcript_id_index_index" ON "segments" USING btree ("transcript_id","index");--> statement-breakpoint
CREATE INDEX "segments_file_id_index" ON "segments" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "transcripts_owner_id_change_sequence_id_index" ON "transcripts" USING btree ("owner_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "transcripts_file_id_index" ON "transcripts" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "analysis_charges_owner_id_month_index" ON "analysis_charges" USING btree ("owner_id","month");--> statement-breakpoint
CREATE INDEX "minute_charges_owner_id_month_index" ON "minute_charges" USING btree ("owner_id","month");