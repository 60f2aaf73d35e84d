CREATE TABLE `chart_photos` (
	`chart_id` text NOT NULL,
	`position` integer NOT NULL,
	`photo_hash` text NOT NULL,
	PRIMARY KEY(`chart_id`, `position`),
	FOREIGN KEY (`chart_id`) REFERENCES `charts`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "chart_photos_position_check" CHECK("chart_photos"."position" between 0 and 5)
);
--> statement-breakpoint
CREATE INDEX `chart_photos_hash_index` ON `chart_photos` (`photo_hash`);--> statement-breakpoint
CREATE TABLE `chart_search` (
	`chart_id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`chart_id`) REFERENCES `charts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chart_search_customer_index` ON `chart_search` (`customer_id`);--> statement-breakpoint
CREATE TABLE `charts` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`date` text NOT NULL,
	`template` text NOT NULL,
	`fields` text NOT NULL,
	`body` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "charts_date_check" CHECK("charts"."date" is date("charts"."date")),
	CONSTRAINT "charts_template_check" CHECK("charts"."template" in ('beauty', 'chiro', 'education', 'free'))
);
--> statement-breakpoint
CREATE INDEX `charts_customer_index` ON `charts` (`customer_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `charts_date_index` ON `charts` (`date`);--> statement-breakpoint
CREATE TABLE `custom_items` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`type` text NOT NULL,
	`choices` text NOT NULL,
	`position` integer NOT NULL,
	`active` integer DEFAULT true NOT NULL,
	CONSTRAINT "custom_items_type_check" CHECK("custom_items"."type" in ('text', 'number', 'date', 'yesno', 'choice'))
);
--> statement-breakpoint
CREATE TABLE `custom_values` (
	`customer_id` text NOT NULL,
	`item_id` text NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`customer_id`, `item_id`),
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`item_id`) REFERENCES `custom_items`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `custom_values_item_index` ON `custom_values` (`item_id`);--> statement-breakpoint
CREATE TABLE `customer_search` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`reading` text NOT NULL,
	`profile` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `customer_search_name_index` ON `customer_search` (`name`);--> statement-breakpoint
CREATE INDEX `customer_search_reading_index` ON `customer_search` (`reading`);--> statement-breakpoint
CREATE TABLE `customer_tags` (
	`customer_id` text NOT NULL,
	`tag_id` text NOT NULL,
	PRIMARY KEY(`customer_id`, `tag_id`),
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `customer_tags_tag_index` ON `customer_tags` (`tag_id`,`customer_id`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_reading` text,
	`phone` text,
	`email` text,
	`birthday` text,
	`gender` text DEFAULT 'unset' NOT NULL,
	`address` text,
	`memo` text,
	`alert_note` text,
	`photo_hash` text,
	`sort_key` text NOT NULL,
	`imported_last_visit_date` text,
	`last_visit_date` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	CONSTRAINT "customers_name_check" CHECK("customers"."deleted" or "customers"."name" <> ''),
	CONSTRAINT "customers_gender_check" CHECK("customers"."gender" in ('female', 'male', 'other', 'unset'))
);
--> statement-breakpoint
CREATE INDEX `customers_sort_key_index` ON `customers` (`deleted`,`sort_key`,`id`);--> statement-breakpoint
CREATE INDEX `customers_last_visit_index` ON `customers` (`deleted`,last_visit_date desc,`sort_key`,`id`);--> statement-breakpoint
CREATE INDEX `customers_photo_index` ON `customers` (`photo_hash`) WHERE photo_hash is not null;--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_name_unique` ON `tags` (`name`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`price` integer NOT NULL,
	`duration_min` integer,
	`category` text,
	`hidden` integer DEFAULT false NOT NULL,
	CONSTRAINT "products_kind_check" CHECK("products"."kind" in ('service', 'product')),
	CONSTRAINT "products_price_check" CHECK("products"."price" between 0 and 9999999)
);
--> statement-breakpoint
CREATE TABLE `blocked_times` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`start_minute` integer NOT NULL,
	`end_minute` integer NOT NULL,
	`series_id` text,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "blocked_times_date_check" CHECK("blocked_times"."date" is date("blocked_times"."date")),
	CONSTRAINT "blocked_times_time_check" CHECK("blocked_times"."start_minute" >= 0 and "blocked_times"."start_minute" < "blocked_times"."end_minute" and "blocked_times"."end_minute" <= 1440)
);
--> statement-breakpoint
CREATE INDEX `blocked_times_date_index` ON `blocked_times` (`date`,`start_minute`);--> statement-breakpoint
CREATE INDEX `blocked_times_series_index` ON `blocked_times` (`series_id`,`date`);--> statement-breakpoint
CREATE TABLE `reservation_items` (
	`reservation_id` text NOT NULL,
	`position` integer NOT NULL,
	`product_id` text NOT NULL,
	PRIMARY KEY(`reservation_id`, `position`),
	FOREIGN KEY (`reservation_id`) REFERENCES `reservations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `reservations` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`date` text NOT NULL,
	`start_minute` integer NOT NULL,
	`end_minute` integer NOT NULL,
	`memo` text,
	`status` text NOT NULL,
	`reminder_minutes` integer,
	`series_id` text,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "reservations_date_check" CHECK("reservations"."date" is date("reservations"."date")),
	CONSTRAINT "reservations_time_check" CHECK("reservations"."start_minute" >= 0 and "reservations"."start_minute" < "reservations"."end_minute" and "reservations"."end_minute" <= 1440),
	CONSTRAINT "reservations_status_check" CHECK("reservations"."status" in ('booked', 'completed', 'cancelled', 'noshow')),
	CONSTRAINT "reservations_reminder_check" CHECK("reservations"."reminder_minutes" in (0, 60, 1440, 2880))
);
--> statement-breakpoint
CREATE INDEX `reservations_date_index` ON `reservations` (`date`,`start_minute`,`status`);--> statement-breakpoint
CREATE INDEX `reservations_customer_index` ON `reservations` (`customer_id`,`date`,`start_minute`);--> statement-breakpoint
CREATE INDEX `reservations_status_index` ON `reservations` (`status`,`date`,`start_minute`);--> statement-breakpoint
CREATE INDEX `reservations_series_index` ON `reservations` (`series_id`,`date`) WHERE series_id is not null;--> statement-breakpoint
CREATE TABLE `series` (
	`id` text PRIMARY KEY NOT NULL,
	`anchor_date` text NOT NULL,
	`interval_unit` text NOT NULL,
	`interval_count` integer NOT NULL,
	CONSTRAINT "series_anchor_date_check" CHECK("series"."anchor_date" is date("series"."anchor_date")),
	CONSTRAINT "series_interval_unit_check" CHECK("series"."interval_unit" in ('week', 'month')),
	CONSTRAINT "series_interval_count_check" CHECK("series"."interval_count" between 1 and 8)
);
--> statement-breakpoint
CREATE TABLE `sale_lines` (
	`sale_id` text NOT NULL,
	`position` integer NOT NULL,
	`product_id` text,
	`name_snapshot` text NOT NULL,
	`unit_price` integer NOT NULL,
	`qty` integer NOT NULL,
	PRIMARY KEY(`sale_id`, `position`),
	FOREIGN KEY (`sale_id`) REFERENCES `sales`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "sale_lines_amount_check" CHECK("sale_lines"."unit_price" >= 0 and "sale_lines"."qty" >= 1)
);
--> statement-breakpoint
CREATE INDEX `sale_lines_breakdown_index` ON `sale_lines` (`sale_id`,`product_id`,`name_snapshot`,`unit_price`,`qty`);--> statement-breakpoint
CREATE TABLE `sales` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`time_minute` integer NOT NULL,
	`customer_id` text,
	`reservation_id` text,
	`discount` integer NOT NULL,
	`total` integer NOT NULL,
	`pay_method` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`reservation_id`) REFERENCES `reservations`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "sales_date_check" CHECK("sales"."date" is date("sales"."date")),
	CONSTRAINT "sales_time_check" CHECK("sales"."time_minute" between 0 and 1439),
	CONSTRAINT "sales_amount_check" CHECK("sales"."discount" >= 0 and "sales"."total" >= 0),
	CONSTRAINT "sales_pay_method_check" CHECK("sales"."pay_method" in ('cash', 'card', 'other'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sales_reservation_unique` ON `sales` (`reservation_id`);--> statement-breakpoint
CREATE INDEX `sales_date_index` ON `sales` (`date`,`time_minute`,`id`,`total`,`customer_id`);--> statement-breakpoint
CREATE INDEX `sales_customer_index` ON `sales` (`customer_id`,`date`,`time_minute`,`total`);