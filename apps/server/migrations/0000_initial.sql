CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "account_codes" (
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "account_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose"),
	CONSTRAINT "account_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp (3) with time zone,
	"refresh_token_expires_at" timestamp (3) with time zone,
	"scope" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_options" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"email" boolean NOT NULL,
	"hub_offline" boolean NOT NULL,
	"silent_sensor" boolean NOT NULL,
	"low_battery" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hub_outages" (
	"home_id" uuid PRIMARY KEY NOT NULL,
	"hub_id" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notify_prefs" (
	"device_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"away_only" boolean DEFAULT true NOT NULL,
	"last_alert_at" timestamp (3) with time zone,
	CONSTRAINT "notify_prefs_device_id_membership_id_pk" PRIMARY KEY("device_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"targets" uuid[] NOT NULL,
	"action" text NOT NULL,
	"scene_id" uuid,
	"enabled" boolean NOT NULL,
	"flag" text,
	"last_run" timestamp (3) with time zone,
	"sensor_id" uuid,
	"event" text NOT NULL,
	"no_motion_min" integer,
	"then_off_min" integer,
	"window_start" text,
	"window_end" text,
	"away_only" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"targets" uuid[] NOT NULL,
	"action" text NOT NULL,
	"scene_id" uuid,
	"enabled" boolean NOT NULL,
	"flag" text,
	"last_run" timestamp (3) with time zone,
	"kind" text NOT NULL,
	"time" text,
	"offset_min" integer NOT NULL,
	"days" integer[] NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"hub_id" text NOT NULL,
	"device_id" uuid,
	"scene_id" uuid,
	"payload" json NOT NULL,
	"targets" uuid[] NOT NULL,
	"telling" json,
	"source" text NOT NULL,
	"user_id" uuid,
	"actor" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"error" text,
	"failed_device_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"room_id" uuid,
	"zigbee_ieee" text NOT NULL,
	"endpoint" integer NOT NULL,
	"name" text NOT NULL,
	"vendor" text NOT NULL,
	"model" text NOT NULL,
	"type" text NOT NULL,
	"capabilities" json NOT NULL,
	"ct_range" json,
	"power_on_choices" json NOT NULL,
	"can_identify" boolean NOT NULL,
	"protected" boolean DEFAULT false NOT NULL,
	"targets" json DEFAULT '[]'::json NOT NULL,
	"buttons" json DEFAULT '[]'::json NOT NULL,
	"natural_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"online" boolean DEFAULT true NOT NULL,
	"battery" integer,
	"battery_low" boolean DEFAULT false NOT NULL,
	"state" json NOT NULL,
	"gesture" json,
	CONSTRAINT "devices_homeId_zigbeeIeee_endpoint_unique" UNIQUE("home_id","zigbee_ieee","endpoint")
);
--> statement-breakpoint
CREATE TABLE "energy_samples" (
	"device_id" uuid NOT NULL,
	"hour_start" timestamp (3) with time zone NOT NULL,
	"kwh" double precision NOT NULL,
	CONSTRAINT "energy_samples_device_id_hour_start_pk" PRIMARY KEY("device_id","hour_start")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"device_id" uuid,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"topic" text NOT NULL,
	"summary" text NOT NULL,
	"user_id" uuid,
	"actor" text,
	"echo" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "homes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hub_id" text,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"mode" text DEFAULT 'home' NOT NULL,
	"tariff_per_kwh" double precision,
	"currency" text DEFAULT 'EUR' NOT NULL,
	"removals" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "homes_hubId_unique" UNIQUE("hub_id")
);
--> statement-breakpoint
CREATE TABLE "hubs" (
	"id" text PRIMARY KEY NOT NULL,
	"secret_hash" text NOT NULL,
	"firmware" text NOT NULL,
	"online" boolean NOT NULL,
	"connection_id" uuid NOT NULL,
	"last_seen" timestamp (3) with time zone NOT NULL,
	"radio_ready" boolean DEFAULT true NOT NULL,
	"pairing_until" timestamp (3) with time zone,
	"config" json,
	"config_hash" text,
	"confirmed_hash" text,
	"release_pending" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox_cursors" (
	"hub_id" text NOT NULL,
	"run_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "outbox_cursors_hub_id_run_id_pk" PRIMARY KEY("hub_id","run_id")
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"hash" text PRIMARY KEY NOT NULL,
	"membership_id" uuid NOT NULL,
	"service" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"scope" text[],
	"code_challenge" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_alerts" (
	"link_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	CONSTRAINT "link_alerts_link_id_event_id_pk" PRIMARY KEY("link_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"membership_id" uuid,
	"service" text NOT NULL,
	"status" text NOT NULL,
	"linked_at" timestamp (3) with time zone NOT NULL,
	"encrypted_event_grant" text,
	CONSTRAINT "links_membershipId_service_unique" UNIQUE("membership_id","service")
);
--> statement-breakpoint
CREATE TABLE "published_endpoints" (
	"link_id" uuid NOT NULL,
	"endpoint_id" uuid NOT NULL,
	"description_hash" text NOT NULL,
	"state" json NOT NULL,
	CONSTRAINT "published_endpoints_link_id_endpoint_id_pk" PRIMARY KEY("link_id","endpoint_id")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"link_id" uuid NOT NULL,
	"scope" text[]
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"invited_email" text,
	"invited_by" uuid,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_code_hash_unique" UNIQUE("code_hash"),
	CONSTRAINT "memberships_userId_homeId_unique" UNIQUE("user_id","home_id"),
	CONSTRAINT "memberships_invitedEmail_homeId_unique" UNIQUE("invited_email","home_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scenes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"name" text NOT NULL,
	"items" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_options" ADD CONSTRAINT "alert_options_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hub_outages" ADD CONSTRAINT "hub_outages_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notify_prefs" ADD CONSTRAINT "notify_prefs_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notify_prefs" ADD CONSTRAINT "notify_prefs_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timers" ADD CONSTRAINT "timers_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "energy_samples" ADD CONSTRAINT "energy_samples_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homes" ADD CONSTRAINT "homes_hub_id_hubs_id_fk" FOREIGN KEY ("hub_id") REFERENCES "public"."hubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox_cursors" ADD CONSTRAINT "outbox_cursors_hub_id_hubs_id_fk" FOREIGN KEY ("hub_id") REFERENCES "public"."hubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_refresh_token_hash_refresh_tokens_hash_fk" FOREIGN KEY ("refresh_token_hash") REFERENCES "public"."refresh_tokens"("hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_alerts" ADD CONSTRAINT "link_alerts_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_alerts" ADD CONSTRAINT "link_alerts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_endpoints" ADD CONSTRAINT "published_endpoints_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_invited_by_memberships_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scenes" ADD CONSTRAINT "scenes_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "notify_prefs_membership_id_index" ON "notify_prefs" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "rules_home_id_index" ON "rules" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "timers_home_id_index" ON "timers" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "commands_open" ON "commands" USING btree ("created_at") WHERE status in ('pending', 'sent');--> statement-breakpoint
CREATE INDEX "commands_home_id_created_at_index" ON "commands" USING btree ("home_id","created_at");--> statement-breakpoint
CREATE INDEX "commands_user_id_index" ON "commands" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_room_id_index" ON "devices" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "events_of_home" ON "events" USING btree ("home_id","at","id");--> statement-breakpoint
CREATE INDEX "events_of_home_by_kind" ON "events" USING btree ("home_id","kind","at","id") WHERE not "events"."echo";--> statement-breakpoint
CREATE INDEX "events_of_device" ON "events" USING btree ("device_id","at","id");--> statement-breakpoint
CREATE INDEX "events_of_device_by_kind" ON "events" USING btree ("device_id","kind","at","id");--> statement-breakpoint
CREATE INDEX "events_of_user" ON "events" USING btree ("user_id") WHERE "events"."user_id" is not null;--> statement-breakpoint
CREATE INDEX "access_tokens_refresh_token_hash_index" ON "access_tokens" USING btree ("refresh_token_hash");--> statement-breakpoint
CREATE INDEX "link_alerts_event_id_index" ON "link_alerts" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_link_id_index" ON "refresh_tokens" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "memberships_home_id_index" ON "memberships" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "memberships_invited_by_index" ON "memberships" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "rooms_home_id_index" ON "rooms" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "scenes_home_id_index" ON "scenes" USING btree ("home_id");