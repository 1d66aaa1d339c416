import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
import onefold.sites.models
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('core', '0002_organization_settings'),
        ('files', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Page',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('path', models.CharField(max_length=120, verbose_name='path')),
                ('title', models.CharField(max_length=120, verbose_name='title')),
                ('description', models.TextField(blank=True, max_length=300, verbose_name='description')),
                ('navigation_label', models.CharField(blank=True, max_length=30, verbose_name='navigation label')),
                ('blocks', models.JSONField(default=list, verbose_name='blocks')),
                ('position', models.IntegerField(default=0)),
                ('view_count', models.PositiveBigIntegerField(default=0, editable=False)),
                ('submission_count', models.PositiveBigIntegerField(default=0, editable=False)),
                ('images', models.ManyToManyField(related_name='+', to='files.storedfile')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('social_image', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='files.storedfile')),
            ],
        ),
        migrations.CreateModel(
            name='Site',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=120, verbose_name='name')),
                ('slug', models.CharField(max_length=60, unique=True, verbose_name='slug')),
                ('published', models.BooleanField(default=True)),
                ('theme', models.CharField(choices=[('modern', 'Modern'), ('editorial', 'Editorial'), ('bold', 'Bold'), ('friendly', 'Friendly')], default='modern', verbose_name='theme')),
                ('font', models.CharField(choices=[('theme', 'Theme'), ('sans', 'Sans'), ('serif', 'Serif'), ('rounded', 'Rounded')], default='theme', verbose_name='font')),
                ('color', models.CharField(max_length=7, verbose_name='color')),
                ('footer_text', models.TextField(blank=True, max_length=500, verbose_name='footer text')),
                ('custom_domain', models.CharField(blank=True, max_length=253, verbose_name='custom domain')),
                ('domain_token', models.CharField(default=onefold.sites.models.generate_domain_token, editable=False)),
                ('domain_verified', models.BooleanField(default=False, editable=False)),
                ('logo', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='files.storedfile')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
        ),
        migrations.CreateModel(
            name='PublishedPage',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('path', models.CharField(max_length=120, verbose_name='path')),
                ('title', models.CharField(max_length=120, verbose_name='title')),
                ('description', models.TextField(blank=True, max_length=300, verbose_name='description')),
                ('navigation_label', models.CharField(blank=True, max_length=30, verbose_name='navigation label')),
                ('blocks', models.JSONField(default=list, verbose_name='blocks')),
                ('published_at', models.DateTimeField()),
                ('images', models.ManyToManyField(related_name='+', to='files.storedfile')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('page', models.OneToOneField(on_delete=django.db.models.deletion.CASCADE, related_name='live', to='sites.page')),
                ('social_image', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='files.storedfile')),
                ('site', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='sites.site')),
            ],
        ),
        migrations.AddField(
            model_name='page',
            name='site',
            field=models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='pages', to='sites.site'),
        ),
        migrations.AddConstraint(
            model_name='site',
            constraint=models.UniqueConstraint(condition=models.Q(('domain_verified', True)), fields=('custom_domain',), name='site_verified_domain_unique'),
        ),
        migrations.AddConstraint(
            model_name='publishedpage',
            constraint=models.UniqueConstraint(fields=('site', 'path'), name='published_page_path_unique'),
        ),
        migrations.AddConstraint(
            model_name='page',
            constraint=models.UniqueConstraint(fields=('site', 'path'), name='page_path_unique'),
        ),
    ]
