import {type DynamicModule, Module} from '@nestjs/common';
import {AccountsModule} from '../accounts/accounts.module';
import {type AppDependencies, DependenciesModule} from '../dependencies.module';
import {AdminRepository} from './admin.repository';
import {AdminService} from './admin.service';

/** The root module of the operator's commands. It serves no requests and starts no background work. */
@Module({imports: [AccountsModule], providers: [AdminService, AdminRepository]})
export class AdminModule {
  static forRoot(dependencies: AppDependencies): DynamicModule {
    return {
      module: AdminModule,
      imports: [DependenciesModule.forRoot(dependencies)],
    };
  }
}
