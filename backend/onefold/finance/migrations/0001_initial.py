import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
import onefold.core.money
import onefold.finance.models
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('contacts', '0002_initial'),
        ('core', '0001_initial'),
        ('deals', '0001_initial'),
        ('files', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='CatalogItem',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('desc', models.CharField(max_length=500, verbose_name='desc')),
                ('unit_price', onefold.core.money.MoneyField(decimal_places=4, max_digits=18, verbose_name='unit price')),
                ('tax_rate', onefold.core.money.MoneyField(decimal_places=4, default=0, max_digits=18, verbose_name='tax rate')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='Invoice',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('lines', models.JSONField(default=list, verbose_name='lines')),
                ('currency', models.CharField(validators=[onefold.core.money.validate_currency], verbose_name='currency')),
                ('subtotal', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('tax', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('total', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('public_token', models.CharField(default=onefold.finance.models.generate_public_token, editable=False, unique=True)),
                ('sent_at', models.DateTimeField(editable=False, null=True)),
                ('year', models.PositiveSmallIntegerField(editable=False)),
                ('sequence', models.PositiveIntegerField(editable=False)),
                ('number', models.CharField(editable=False)),
                ('status', models.CharField(choices=[('draft', 'Draft'), ('sent', 'Awaiting payment'), ('paid', 'Paid'), ('overdue', 'Overdue'), ('void', 'Void')], default='draft', verbose_name='status')),
                ('issue_date', models.DateField(verbose_name='issue date')),
                ('due_date', models.DateField(verbose_name='due date')),
                ('notes', models.TextField(blank=True, max_length=5000, verbose_name='notes')),
                ('terms', models.TextField(blank=True, max_length=5000, verbose_name='terms')),
                ('client_tax_id', models.CharField(blank=True, max_length=60, verbose_name='client tax id')),
                ('client_name', models.TextField(editable=False)),
                ('client_company', models.TextField(editable=False)),
                ('client_address', models.TextField(editable=False)),
                ('seller_name', models.TextField(editable=False)),
                ('seller_address', models.TextField(editable=False)),
                ('seller_tax_id', models.TextField(editable=False)),
                ('amount_paid', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('amount_refunded', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('balance', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('paid_date', models.DateField(editable=False, null=True)),
                ('sent_channel', models.CharField(blank=True, editable=False)),
                ('last_message_date', models.DateField(editable=False, null=True)),
                ('sends_reminders', models.BooleanField(default=True)),
                ('repeat_interval', models.CharField(choices=[('never', 'Never'), ('weekly', 'Weekly'), ('monthly', 'Monthly'), ('quarterly', 'Quarterly'), ('yearly', 'Yearly')], default='never')),
                ('repeat_until', models.DateField(blank=True, null=True, verbose_name='repeat until')),
                ('sends_repeats', models.BooleanField(default=True)),
                ('next_repeat_date', models.DateField(editable=False, null=True)),
                ('contact', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='invoices', to='contacts.contact')),
                ('deal', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='deals.deal')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('owner', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Payment',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('kind', models.CharField(choices=[('payment', 'Payment'), ('refund', 'Refund')], default='payment')),
                ('amount', onefold.core.money.MoneyField(decimal_places=4, max_digits=18, verbose_name='amount')),
                ('currency', models.CharField(editable=False)),
                ('date', models.DateField(verbose_name='date')),
                ('method', models.CharField(choices=[('bank_transfer', 'Bank transfer'), ('card', 'Card'), ('cash', 'Cash'), ('check', 'Cheque'), ('online', 'Online payment'), ('other', 'Other')], default='other', verbose_name='method')),
                ('note', models.CharField(blank=True, max_length=500, verbose_name='note')),
                ('reopens_balance', models.BooleanField(default=False)),
                ('tax', onefold.core.money.MoneyField(decimal_places=4, default=0, editable=False, max_digits=18)),
                ('invoice', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='payments', to='finance.invoice')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
        ),
        migrations.CreateModel(
            name='Checkout',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('session_id', models.CharField(db_index=True)),
                ('url', models.TextField()),
                ('amount', onefold.core.money.MoneyField(decimal_places=4, max_digits=18)),
                ('status', models.CharField(choices=[('open', 'Open'), ('stale', 'Stale'), ('closed', 'Closed'), ('paid', 'Paid')], default='open')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('invoice', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='checkouts', to='finance.invoice')),
                ('payment', models.OneToOneField(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='checkout', to='finance.payment')),
            ],
        ),
        migrations.CreateModel(
            name='Proposal',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('lines', models.JSONField(default=list, verbose_name='lines')),
                ('currency', models.CharField(validators=[onefold.core.money.validate_currency], verbose_name='currency')),
                ('subtotal', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('tax', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('total', onefold.core.money.MoneyField(decimal_places=4, editable=False, max_digits=18)),
                ('public_token', models.CharField(default=onefold.finance.models.generate_public_token, editable=False, unique=True)),
                ('sent_at', models.DateTimeField(editable=False, null=True)),
                ('title', models.CharField(max_length=200, verbose_name='title')),
                ('body', models.TextField(blank=True, verbose_name='body')),
                ('status', models.CharField(choices=[('draft', 'Draft'), ('sent', 'Sent'), ('accepted', 'Accepted'), ('declined', 'Declined')], default='draft', verbose_name='status')),
                ('valid_until', models.DateField(blank=True, null=True, verbose_name='valid until')),
                ('responded_at', models.DateTimeField(editable=False, null=True)),
                ('signed_name', models.CharField(blank=True, editable=False)),
                ('decline_reason', models.TextField(blank=True, editable=False)),
                ('contact', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='proposals', to='contacts.contact')),
                ('deal', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='deals.deal')),
                ('invoice', models.OneToOneField(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='proposal', to='finance.invoice')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('owner', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Expense',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('deleted_at', models.DateTimeField(editable=False, null=True)),
                ('description', models.CharField(blank=True, max_length=200, verbose_name='description')),
                ('vendor', models.CharField(blank=True, max_length=200, verbose_name='vendor')),
                ('category', models.CharField(choices=[('advertising', 'Advertising'), ('contractors', 'Contractors'), ('equipment', 'Equipment'), ('fees', 'Fees and insurance'), ('meals', 'Meals'), ('office', 'Office and rent'), ('software', 'Software'), ('travel', 'Travel'), ('other', 'Other')], default='other', verbose_name='category')),
                ('amount', onefold.core.money.MoneyField(decimal_places=4, max_digits=18, verbose_name='amount')),
                ('currency', models.CharField(validators=[onefold.core.money.validate_currency], verbose_name='currency')),
                ('date', models.DateField(verbose_name='date')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('receipt', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='files.storedfile')),
            ],
            options={
                'indexes': [models.Index(condition=models.Q(('deleted_at', None)), fields=['organization', 'date', 'id'], name='expense_date')],
            },
        ),
        migrations.CreateModel(
            name='FinanceSettings',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('tax_id', models.CharField(blank=True, max_length=60, verbose_name='tax id')),
                ('bank_instructions', models.TextField(blank=True, max_length=1000, verbose_name='bank instructions')),
                ('default_terms', models.TextField(blank=True, max_length=5000, verbose_name='default terms')),
                ('default_due_days', models.PositiveSmallIntegerField(default=14, validators=[django.core.validators.MaxValueValidator(365)], verbose_name='default due days')),
                ('starting_number', models.PositiveIntegerField(default=1, validators=[django.core.validators.MinValueValidator(1), django.core.validators.MaxValueValidator(99999999)], verbose_name='starting number')),
                ('reminder_days', django.contrib.postgres.fields.ArrayField(base_field=models.SmallIntegerField(), default=onefold.finance.models.get_default_reminder_days, size=None)),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('organization',), name='finance_settings_unique')],
            },
        ),
        migrations.AddIndex(
            model_name='invoice',
            index=models.Index(fields=['organization', 'created_at', 'id'], name='invoice_created'),
        ),
        migrations.AddIndex(
            model_name='invoice',
            index=models.Index(fields=['organization', 'due_date', 'id'], name='invoice_due'),
        ),
        migrations.AddIndex(
            model_name='invoice',
            index=models.Index(fields=['organization', 'status', 'created_at', 'id'], name='invoice_status'),
        ),
        migrations.AddIndex(
            model_name='invoice',
            index=models.Index(condition=models.Q(('status__in', ('sent', 'overdue'))), fields=['organization', 'due_date'], include=('status', 'currency', 'balance'), name='invoice_unpaid'),
        ),
        migrations.AddIndex(
            model_name='invoice',
            index=models.Index(condition=models.Q(('next_repeat_date__isnull', False)), fields=['next_repeat_date'], name='invoice_repeat'),
        ),
        migrations.AddConstraint(
            model_name='invoice',
            constraint=models.UniqueConstraint(fields=('organization', 'year', 'sequence'), name='invoice_number_unique'),
        ),
        migrations.AddIndex(
            model_name='payment',
            index=models.Index(fields=['organization', 'date', 'id'], include=('currency', 'kind', 'amount', 'tax'), name='payment_date'),
        ),
        migrations.AddIndex(
            model_name='checkout',
            index=models.Index(condition=models.Q(('status', 'stale')), fields=['organization'], name='checkout_stale'),
        ),
        migrations.AddIndex(
            model_name='proposal',
            index=models.Index(fields=['organization', 'created_at', 'id'], name='proposal_created'),
        ),
    ]
